import type { StackProps } from '@app/navigation/routes';
import RestaurantDetail from '../components/RestaurantDetail';
import WithListing from '../components/WithListing';

const RestaurantScreen = ({ route }: StackProps<'Restaurant'>) => (
  <WithListing place={route.params} content={RestaurantDetail} />
);

export default RestaurantScreen;
