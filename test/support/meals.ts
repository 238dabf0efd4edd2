import { randomUUID } from 'node:crypto';
import type { NewMeal } from '@cheap-eats/domain';

/** The body of `POST /meals`, with a fresh id. */
export const newMeal = (
  restaurantId: string,
  overrides: Partial<NewMeal> = {},
): NewMeal => ({
  id: randomUUID(),
  restaurantId,
  eatenOn: '2025-01-05',
  pricePaidYen: 780,
  note: '',
  ...overrides,
});
