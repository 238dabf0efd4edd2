import type { StackProps } from '@app/navigation/routes';
import LargeCard from '../components/LargeCard';
import WithListing from '../components/WithListing';

const LargeCardScreen = ({ route }: StackProps<'LargeCard'>) => (
  <WithListing place={route.params} content={LargeCard} />
);

export default LargeCardScreen;
