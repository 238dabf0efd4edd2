import { isPriceOld, type Restaurant } from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Card from '@components/Card';
import Tag from '@components/Tag';
import Text from '@components/Text';
import { selectNow } from '@features/device';
import { describeCondition, Price, useDish } from '@features/places';
import { useLanguage } from '@hooks/useLanguage';
import { useAppSelector } from '@hooks/useStore';
import { formatDate } from '@utils/format';

interface PriceCardProps {
  restaurant: Restaurant;
}

const PriceCard = ({ restaurant }: PriceCardProps) => {
  const { t } = useTranslation('restaurant');
  const { t: tPlaces } = useTranslation('places');
  const { priceYen, priceCheckedAt, priceCondition } = restaurant;
  const date = formatDate(priceCheckedAt, 'full', useLanguage());
  const isOld = isPriceOld(priceCheckedAt, useAppSelector(selectNow));
  const dish = useDish(restaurant);
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View style={styles.dish}>
          <Text variant="bodyStrong">{dish.primary || t('price.anyDish')}</Text>
          {dish.secondary !== undefined && <Text>{dish.secondary}</Text>}
        </View>
        <Price large yen={priceYen} />
      </View>
      {priceCondition && (
        <Tag
          tone="warning"
          label={describeCondition(priceCondition, tPlaces)}
        />
      )}
      <Text variant="caption" color="quietText">
        {t('price.checked', { date })}
      </Text>
      {isOld && (
        <Text variant="captionStrong" color="warning">
          {t('price.old')}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  dish: { flexGrow: 1, flexBasis: '50%' },
});

export default PriceCard;
