import { expect, it } from 'vitest';
import { deriveMealTimes } from './mealTimes.ts';

it.each([
  ['10:00', '17:00', ['lunch']],
  ['09:59', '17:01', ['breakfast', 'lunch', 'dinner']],
  ['22:00', '07:00', ['breakfast']],
  ['21:00', '06:00', []],
  ['14:00', '17:00', []],
  ['23:00', '23:00', ['breakfast', 'lunch', 'dinner']],
])('%s-%s serves %o', (open, close, meals) => {
  expect(deriveMealTimes([{ day: 6, open, close }])).toEqual(meals);
});
