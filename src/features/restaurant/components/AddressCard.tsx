import type { Restaurant } from '@cheap-eats/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StackRoutes } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import Card from '@components/Card';
import PillButton from '@components/PillButton';
import Text from '@components/Text';

interface AddressCardProps {
  restaurant: Restaurant;
}

const AddressCard = ({ restaurant }: AddressCardProps) => {
  const { t } = useTranslation('restaurant');
  const navigation = useNavigation();
  const place = { cityId: restaurant.cityId, restaurantId: restaurant.id };
  const onMap: StackRoutes['Tabs'] = {
    screen: 'Map',
    params: { showPlace: place },
  };
  return (
    <Card style={styles.card}>
      {restaurant.addressText !== '' && (
        <Text selectable>{restaurant.addressText}</Text>
      )}
      <View style={styles.buttons}>
        <PillButton
          small
          tone="outline"
          icon={MapPin}
          label={t('showOnMap')}
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', onMap))}
          style={styles.button}
        />
        <PillButton
          small
          tone="outline"
          icon={Languages}
          label={t('showLarge')}
          onPress={() => navigation.navigate('LargeCard', place)}
          style={styles.button}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});

export default AddressCard;
