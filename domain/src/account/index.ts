export * from './badges.ts';
export * from './faults.ts';
export {
  emailSchema,
  MAX_NOTE_LENGTH,
  MAX_PRICE_PAID_YEN,
  noteLength,
  noteSchema,
  parseYen,
  restaurantIdSchema,
  SIGN_IN_CODE_LENGTH,
  signInCodeSchema,
  typedYenSchema,
} from './fields.ts';
export * from './meals.ts';
export * from './records.ts';
export * from './report.ts';
export * from './saveOrder.ts';
export { computeStreak } from './streak.ts';
