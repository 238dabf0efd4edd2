import { searchCities, type City } from '@cheap-eats/domain';
import { useMemo } from 'react';
import { selectCities, selectCityHere } from '@features/cities';
import { useAppSelector } from '@hooks/useStore';

/** With no query: where the user stands, then the largest cities first. */
export function useCityChoices(query: string): City[] {
  const cities = useAppSelector(selectCities);
  const here = useAppSelector(selectCityHere);
  return useMemo(() => {
    if (query.trim()) {
      return searchCities(cities, query);
    }
    const others = cities
      .filter(city => city !== here)
      .sort((a, b) => b.population - a.population);
    return here ? [here, ...others] : others;
  }, [cities, here, query]);
}
