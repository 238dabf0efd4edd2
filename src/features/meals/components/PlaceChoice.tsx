import { summarizePlace, type PlaceSummary } from '@cheap-eats/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { NamedPlace } from '@app/navigation/routes';
import CardSlice from '@components/CardSlice';
import { PlaceRow } from '@features/places';

interface PlaceChoiceProps {
  restaurantId: string;
  place: PlaceSummary;
  first: boolean;
  last: boolean;
}

const PlaceChoice = ({ restaurantId, place, ...edges }: PlaceChoiceProps) => {
  const navigation = useNavigation();
  const named: NamedPlace = { restaurantId, place: summarizePlace(place) };
  return (
    <CardSlice {...edges}>
      <PlaceRow
        place={place}
        status=""
        onPress={() =>
          navigation.dispatch(StackActions.replace('MealForm', named))
        }
      />
    </CardSlice>
  );
};

export default PlaceChoice;
