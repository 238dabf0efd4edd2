import { useState, type ComponentType } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, spacing } from '@app/theme';
import TightSpace from '@components/TightSpace';
import { BrowseNotices, FilterChips, useMatches } from '@features/browse';
import type { MapViewProps } from '@services/mapView';
import { useKeepInView } from '../hooks/useKeepInView';
import { usePins } from '../hooks/usePins';
import { usePreview } from '../hooks/usePreview';
import { useSize } from '../hooks/useSize';
import ChipFade from './ChipFade';
import MapButtons from './MapButtons';
import MapOffer from './MapOffer';
import PinMap from './PinMap';
import PreviewCard from './PreviewCard';
import TileCredit from './TileCredit';
import WelcomeCard from './WelcomeCard';

const CARD_SHARE_OF_MAP = 0.5;

interface MapAreaProps {
  MapView: ComponentType<MapViewProps>;
}

/** The map, and all that floats over it. */
const MapArea = ({ MapView }: MapAreaProps) => {
  const area = useSize();
  const head = useSize();
  const foot = useSize();
  const [cardHeight, setCardHeight] = useState(0);
  const frame = {
    width: area.width,
    height: area.height,
    top: head.height,
    bottom: foot.height,
  };

  const { data, rows, query } = useMatches();
  const index = data.status === 'ready' ? data.index : undefined;
  const matches = { index, rows };
  const pins = usePins(matches, frame);
  const preview = usePreview(matches);
  useKeepInView(preview, frame);
  const maxCardHeight = area.height * CARD_SHARE_OF_MAP;

  return (
    <View style={styles.area} onLayout={area.onLayout}>
      <PinMap
        MapView={MapView}
        index={index}
        pins={pins}
        preview={preview}
        frame={frame}
      />
      <ChipFade />
      <TightSpace style={styles.head} onLayout={head.onLayout}>
        <FilterChips floating />
        <ScrollView bounces={false} contentContainerStyle={styles.notices}>
          <BrowseNotices onMap />
        </ScrollView>
      </TightSpace>
      <View style={styles.dock}>
        <MapButtons>
          {!preview && <MapOffer matches={matches} pins={pins} frame={frame} />}
        </MapButtons>
        <View style={styles.foot} onLayout={foot.onLayout}>
          <TileCredit />
          {preview ? (
            <View style={[styles.cardRoom, { height: cardHeight }]} />
          ) : (
            <WelcomeCard maxHeight={maxCardHeight} />
          )}
        </View>
      </View>
      {preview && (
        <PreviewCard
          preview={preview}
          asOf={query.filters.openAt}
          maxHeight={maxCardHeight}
          onHeight={setCardHeight}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The map shows behind the header's rounded corners.
  area: { flex: 1, marginTop: -radius.sheet, overflow: 'hidden' },
  // With large text the notices give way, and scroll, rather than lie under the dock.
  head: {
    flexShrink: 1,
    paddingTop: radius.sheet + spacing.xs,
    pointerEvents: 'box-none',
  },
  notices: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  dock: {
    marginTop: 'auto',
    marginHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  foot: {
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    pointerEvents: 'box-none',
  },
  cardRoom: { marginBottom: spacing.sm, pointerEvents: 'none' },
});

export default MapArea;
