import ClockAlert from 'lucide-react-native/icons/clock-alert';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Banner, { BannersFloat } from '@components/Banner';
import { selectOfferedCity } from '@features/cities';
import { filtersReset } from '@features/filters';
import { PackBanner } from '@features/packs';
import { selectOrigin } from '@features/places';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { selectSearchText } from '../browseSlice';
import { useMatches } from '../hooks/useMatches';
import CityOffer from './CityOffer';
import EmptyMapBanner from './EmptyMapBanner';
import OriginBanner from './OriginBanner';
import PublisherNotice from './PublisherNotice';

interface BrowseNoticesProps {
  /** The map shows fewer, to stay calm. */
  onMap?: boolean;
}

const BrowseNotices = ({ onMap = false }: BrowseNoticesProps) => {
  const { t } = useTranslation(['browse', 'packs']);
  const dispatch = useAppDispatch();
  const { data, rows, hiddenCount } = useMatches();
  const offeredCity = useAppSelector(selectOfferedCity);
  const originKind = useAppSelector(state => selectOrigin(state).kind);
  const text = useAppSelector(selectSearchText);
  const ready = data.status === 'ready' ? data : undefined;

  return (
    <BannersFloat value={onMap}>
      <View style={styles.notices}>
        {offeredCity && <CityOffer city={offeredCity} />}
        {onMap && <EmptyMapBanner />}
        {ready?.notice && (
          <PublisherNotice notice={ready.notice} onMap={onMap} />
        )}
        {ready?.offlineWithoutPack && (
          <Banner icon={WifiOff} message={t('downloadHint')} />
        )}
        {ready?.hasOldPrices && (
          <Banner icon={ClockAlert} message={t('packs:banner.oldPrices')} />
        )}
        <PackBanner pricesOnly={!onMap} />
        {ready && (!onMap || originKind === 'chosen') && <OriginBanner />}
        {rows.length > 0 && hiddenCount > 0 && (
          <Banner
            icon={SlidersHorizontal}
            message={t('empty.hidden', { count: hiddenCount, text })}
            action={{
              label: t('empty.reset'),
              onPress: () => dispatch(filtersReset()),
            }}
          />
        )}
      </View>
    </BannersFloat>
  );
};

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, pointerEvents: 'box-none' },
});

export default BrowseNotices;
