import { bearingDegrees, type LatLng } from '@cheap-eats/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '@app/theme';
import Icon from '@components/Icon';
import Text from '@components/Text';
import { useWalk, type Origin } from '@features/places';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

interface BearingProps {
  from: Origin;
  to: LatLng;
}

/** Which way to set off. The arrow agrees with the map, where north is up. */
const Bearing = ({ from, to }: BearingProps) => {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { distance } = useWalk(to);
  const degrees = bearingDegrees(from.point, to);
  const direction = t(`direction.${COMPASS[Math.round(degrees / 45)] ?? 'n'}`);
  const start = from.kind === 'chosen' ? 'chosen' : 'position';
  return (
    <View style={[styles.strip, { backgroundColor: colors.primaryTint }]}>
      <View style={{ transform: [{ rotate: `${degrees}deg` }] }}>
        <Icon glyph={ArrowUp} color="primary" size={18} />
      </View>
      <Text variant="label" color="primary" style={styles.words}>
        {t(`bearing.${start}`, { distance, direction })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.field,
  },
  words: { flex: 1 },
});

export default Bearing;
