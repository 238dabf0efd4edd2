import type { City } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Tag from '@components/Tag';
import Text from '@components/Text';
import Touchable from '@components/Touchable';
import {
  selectCityHere,
  selectCityListStatus,
  selectCurrentCityId,
} from '@features/cities';
import { OfflineBadge } from '@features/packs';
import { useNames } from '@features/preferences';
import { useLanguage } from '@hooks/useLanguage';
import { useAppSelector } from '@hooks/useStore';

interface CityRowProps {
  city: City;
  onPress: () => void;
}

const CityRow = ({ city, onPress }: CityRowProps) => {
  const { t } = useTranslation('browse');
  const names = useNames(city);
  const isCurrent = useAppSelector(selectCurrentCityId) === city.id;
  const isHere = useAppSelector(selectCityHere)?.id === city.id;
  const isListFresh = useAppSelector(selectCityListStatus) === 'fresh';
  const facts = [
    useLanguage() === 'ja' ? city.prefectureJa : city.prefectureEn,
  ];
  // Before the server's first answer, a count of 0 only means "not known".
  if (isListFresh || city.restaurantCount > 0) {
    facts.push(t('picker.places', { count: city.restaurantCount }));
  }

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.lines}>
        <View style={styles.names}>
          <Text variant="bodyStrong" color={isCurrent ? 'primary' : 'text'}>
            {names.primary}
          </Text>
          <Text color="quietText">{names.secondary}</Text>
          {isCurrent && <Tag label={t('picker.current')} />}
          {isHere && !isCurrent && <Tag label={t('picker.here')} />}
        </View>
        <Text variant="caption" color="quietText">
          {facts.join(' · ')}
        </Text>
      </View>
      <OfflineBadge cityId={city.id} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flexGrow: 1, flexBasis: '55%' },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});

export default CityRow;
