import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '@app/theme';
import TightSpace from '@components/TightSpace';
import LocateButton from './LocateButton';

const LOCATE_ROOM = TOUCH_TARGET + spacing.lg;

interface MapButtonsProps {
  children: ReactNode;
}

/**
 * The locate button, and an offer beside it. The offer takes no height: whether
 * it shows depends on how much of the map is clear, so it would flicker.
 */
const MapButtons = ({ children }: MapButtonsProps) => (
  <View style={styles.line}>
    <TightSpace style={styles.offer}>
      <View style={styles.counterweight} />
      {children}
    </TightSpace>
    <LocateButton />
  </View>
);

const styles = StyleSheet.create({
  line: { pointerEvents: 'box-none' },
  offer: {
    position: 'absolute',
    left: 0,
    right: LOCATE_ROOM,
    bottom: spacing.xs + spacing.hair,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // Centres the offer on the screen, where there is room.
  counterweight: { width: LOCATE_ROOM, flexShrink: 1, pointerEvents: 'none' },
});

export default MapButtons;
