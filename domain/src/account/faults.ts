/** What can be wrong with one field. Forms and the API's `fields` both use these. */
export const FIELD_FAULTS = [
  'invalid',
  'email_invalid',
  'code_invalid',
  'code_wrong',
  'code_expired',
  'price_invalid',
  'date_invalid',
  'date_future',
  'day_full',
  'note_too_long',
  'text_invalid',
  'restaurant_unknown',
] as const;
export type FieldFault = (typeof FIELD_FAULTS)[number];

/** Turns a schema's message, or an entry of the API's `fields`, into a known fault. */
export const toFieldFault = (message: string | undefined): FieldFault =>
  FIELD_FAULTS.find(fault => fault === message) ?? 'invalid';
