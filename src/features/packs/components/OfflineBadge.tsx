import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Icon from '@components/Icon';
import Text from '@components/Text';
import { selectCity } from '@features/cities';
import { useAppSelector } from '@hooks/useStore';
import { selectOfflinePack } from '../offlinePack';

const looks = {
  downloading: { glyph: CircleArrowDown, color: 'quietText' },
  ready: { glyph: CircleCheck, color: 'positive' },
  outdated: { glyph: RefreshCw, color: 'warning' },
  failed: { glyph: CircleAlert, color: 'warning' },
} as const;

interface OfflineBadgeProps {
  cityId: string;
}

/** Nothing, for a city that was never downloaded. */
const OfflineBadge = ({ cityId }: OfflineBadgeProps) => {
  const { t } = useTranslation('packs');
  const state = useAppSelector(root => {
    const city = selectCity(root, cityId);
    return city ? selectOfflinePack(root, city).state : 'none';
  });
  if (state === 'none') {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Icon {...looks[state]} size={15} />
      <Text variant="captionStrong" color={looks[state].color}>
        {t(`badge.${state}`)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default OfflineBadge;
