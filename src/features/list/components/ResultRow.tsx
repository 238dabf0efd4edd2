import type { CityIndex, FilterState } from '@cheap-eats/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { PlaceRow } from '@features/places';

interface ResultRowProps {
  city: CityIndex;
  row: number;
  asOf: FilterState['openAt'];
}

const ResultRow = ({ city, row, asOf }: ResultRowProps) => {
  const { navigate } = useNavigation();
  const place = city.restaurantAt(row);
  return (
    <PlaceRow
      place={place}
      asOf={asOf}
      onPress={() =>
        navigate('Restaurant', { cityId: place.cityId, restaurantId: place.id })
      }
    />
  );
};

export default memo(ResultRow);
