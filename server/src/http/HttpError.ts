import {
  MAX_MEALS_A_DAY,
  MAX_NOTE_LENGTH,
  MAX_PRICE_PAID_YEN,
  SIGN_IN_CODE_LENGTH,
  type FieldFault,
} from '@cheap-eats/domain';

/** A refusal, which reaches the client as `{code, message, fields?}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, FieldFault>,
  ) {
    super(message);
  }
}

export class TooManyRequestsError extends HttpError {
  constructor(readonly retryAfterSeconds: number) {
    super(
      429,
      'too_many_requests',
      `Too many requests. Try again in ${retryAfterSeconds} seconds.`,
    );
  }
}

/** Something that the server depends on is away. */
export class UnavailableError extends HttpError {
  constructor(
    code: string,
    message: string,
    override readonly cause: unknown,
  ) {
    super(503, code, message);
  }
}

const FAULT_TEXTS: Record<FieldFault, string> = {
  invalid: 'is missing or malformed',
  email_invalid: 'is not an e-mail address',
  code_invalid: `must be ${SIGN_IN_CODE_LENGTH} digits`,
  code_wrong: 'is wrong',
  code_expired: 'is no longer valid; ask for a new one',
  price_invalid: `must be a whole number from 1 to ${MAX_PRICE_PAID_YEN}`,
  date_invalid: 'must be a date such as 2027-01-05',
  date_future: 'is later than today in Japan',
  day_full: `already has ${MAX_MEALS_A_DAY} meals`,
  note_too_long: `is longer than ${MAX_NOTE_LENGTH} characters`,
  text_invalid: 'must be well-formed text without NUL',
  restaurant_unknown: 'names no restaurant',
};

export function invalidFields(fields: Record<string, FieldFault>): HttpError {
  const sentences = Object.entries(fields).map(
    ([name, fault]) => `${name} ${FAULT_TEXTS[fault]}.`,
  );
  return new HttpError(422, 'invalid_input', sentences.join(' '), fields);
}

export const notFound = (what: string) =>
  new HttpError(404, 'not_found', `There is no such ${what}.`);
