import { openCity } from '@cheap-eats/domain';
import { expect, test } from 'vitest';
import released from './1.0.0/city.json';

test('a city packed by 1.0.0 opens whole', () => {
  const city = openCity(released.columns);
  expect([city.restaurantAt(0), city.restaurantAt(1)]).toEqual(
    released.restaurants,
  );
});
