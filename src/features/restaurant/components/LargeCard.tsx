import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import PageScroll from '@components/PageScroll';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import Tag from '@components/Tag';
import Text from '@components/Text';
import { describeCondition, Price, SampleTag } from '@features/places';
import { usePagePadding } from '@hooks/usePagePadding';
import PhraseCard from './PhraseCard';
import type { Listing } from './WithListing';

/** In Japanese whatever the settings, because it is for someone else to read. */
const LargeCard = ({ restaurant }: Listing) => {
  const { t } = useTranslation('restaurant');
  const { t: tPlaces } = useTranslation('places');
  const { goBack } = useNavigation();
  const padding = usePagePadding();
  const { nameJa, addressText, dishJa, priceCondition } = restaurant;
  return (
    <Screen>
      <PageScroll>
        <ScreenHeader title={t('card.title')} onBack={goBack} />
        <View style={[styles.cards, padding]}>
          <PhraseCard phrase="askWay">
            <Text variant="display">{nameJa}</Text>
            {addressText !== '' && <Text variant="heading">{addressText}</Text>}
            {restaurant.sample && <SampleTag />}
          </PhraseCard>
          {dishJa !== undefined && (
            <PhraseCard phrase="order">
              <Text variant="display">{dishJa}</Text>
              <Price large yen={restaurant.priceYen} />
              {priceCondition && (
                <Tag
                  tone="warning"
                  label={describeCondition(priceCondition, tPlaces)}
                />
              )}
            </PhraseCard>
          )}
        </View>
      </PageScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({
  cards: { gap: spacing.lg },
});

export default LargeCard;
