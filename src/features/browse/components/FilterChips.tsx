import { FilterBar } from '@features/filters';
import { useMatches } from '../hooks/useMatches';

interface FilterChipsProps {
  floating?: boolean;
}

const FilterChips = ({ floating }: FilterChipsProps) => {
  const { countMatches } = useMatches();
  return <FilterBar countMatches={countMatches} floating={floating} />;
};

export default FilterChips;
