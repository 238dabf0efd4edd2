import { summarizePlace } from '@cheap-eats/domain';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Banner from '@components/Banner';
import Icon from '@components/Icon';
import IconButton from '@components/IconButton';
import PageScroll from '@components/PageScroll';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import Text from '@components/Text';
import TextButton from '@components/TextButton';
import { SaveButton } from '@features/saved';
import { useLanguage } from '@hooks/useLanguage';
import { useHandOffs } from '../hooks/useHandOffs';
import ActionBar from './ActionBar';
import AddressCard from './AddressCard';
import HoursCard from './HoursCard';
import NameBlock from './NameBlock';
import PriceCard from './PriceCard';
import type { Listing } from './WithListing';

const RestaurantDetail = (listing: Listing) => {
  const { restaurant, datasetVersion, notice } = listing;
  const { t } = useTranslation('restaurant');
  const language = useLanguage();
  const { goBack, navigate } = useNavigation();
  const { openDirections, share } = useHandOffs(listing);
  const named = {
    restaurantId: restaurant.id,
    place: summarizePlace(restaurant),
  };

  const headerButtons = (
    <>
      <IconButton
        icon={Share}
        label={t('share')}
        tone="translucent"
        onPress={share}
      />
      <SaveButton
        look="pill"
        restaurant={restaurant}
        datasetVersion={datasetVersion}
      />
    </>
  );

  return (
    <Screen>
      <PageScroll>
        <ScreenHeader onBack={goBack} trailing={headerButtons}>
          <NameBlock restaurant={restaurant} />
        </ScreenHeader>
        <View style={styles.cards}>
          {notice && (
            <Banner icon={Info} tone="warning" message={notice[language]} />
          )}
          <PriceCard restaurant={restaurant} />
          <AddressCard restaurant={restaurant} />
          <HoursCard restaurant={restaurant} />
          <View style={styles.caveat}>
            <Icon glyph={Info} color="quietText" size={18} />
            <Text variant="caption" color="quietText" style={styles.caveatText}>
              {t('confirm')}
            </Text>
          </View>
          <TextButton
            label={t('report')}
            onPress={() => navigate('Report', named)}
          />
        </View>
      </PageScroll>
      <ActionBar named={named} onDirections={openDirections} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  cards: { gap: spacing.md, padding: spacing.lg },
  caveat: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  caveatText: { flex: 1 },
});

export default RestaurantDetail;
