import Screen from '@components/Screen';
import { CityHeader, FilterChips } from '@features/browse';
import Results from '../components/Results';

const ListScreen = () => (
  <Screen>
    <CityHeader />
    <FilterChips />
    <Results />
  </Screen>
);

export default ListScreen;
