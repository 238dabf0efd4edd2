import { describe, expect, test } from 'vitest';
import { toFieldFault } from './faults.ts';
import {
  emailSchema,
  noteSchema,
  signInCodeSchema,
  typedYenSchema,
} from './fields.ts';
import { mealFieldsSchema } from './meals.ts';

const outcome = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  return error ? toFieldFault(error.issues[0].message) : data;
};

describe('a typed price', () => {
  test.each([
    ['７８０', 780],
    ['¥780', 780],
    ['￥７８０', 780],
    ['\\780', 780],
    ['780円', 780],
    ['　780 円 ', 780],
    ['1,000', 1000],
    ['１，０００', 1000],
    ['1', 1],
    ['99,999', 99_999],
  ])('%s is %i yen', (text, yen) => {
    expect(outcome(typedYenSchema, text)).toBe(yen);
  });

  test.each(['7.5', '1e3', '', '0', '-5', '100000', '7,80', '0x10', '7 80'])(
    '"%s" is refused',
    text => expect(outcome(typedYenSchema, text)).toBe('price_invalid'),
  );
});

describe('a sign-in code', () => {
  test.each([' 012 345 ', '０１２３４５', '012-345', '012345\n'])(
    '%j is 012345',
    text => expect(outcome(signInCodeSchema, text)).toBe('012345'),
  );

  test.each(['12345', '1234567', '12345a', 123456])('%j is refused', text =>
    expect(outcome(signInCodeSchema, text)).toBe('code_invalid'),
  );
});

describe('an e-mail address', () => {
  test.each([
    [' Aiko@Example.COM ', 'aiko@example.com'],
    ['ａｉｋｏ＠ｅｘａｍｐｌｅ．ｃｏｍ　', 'aiko@example.com'],
    ['a..b.@docomo.ne.jp', 'a..b.@docomo.ne.jp'],
    ["o'neil+trip@example.com", "o'neil+trip@example.com"],
  ])('%s is %s', (typed, address) => {
    expect(outcome(emailSchema, typed)).toBe(address);
  });

  test.each([
    'aiko',
    'aiko@localhost',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'a\0@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('%j is refused', text => {
    expect(outcome(emailSchema, text)).toBe('email_invalid');
  });
});

describe('a note', () => {
  test('is counted in code points', () => {
    const full = '🍜'.repeat(200);
    expect(outcome(noteSchema, full)).toBe(full);
    expect(outcome(noteSchema, `${full}!`)).toBe('note_too_long');
  });

  test.each(['a\0b', 'a\ud83c', '\udf5c'])('%j is refused', text => {
    expect(outcome(noteSchema, text)).toBe('text_invalid');
  });
});

describe("a meal's date", () => {
  test('may be today from midnight in Japan', () => {
    let now = Date.parse('2027-01-05T23:59:59+09:00');
    const { eatenOn } = mealFieldsSchema(() => now).shape;
    expect(outcome(eatenOn, '2027-01-06')).toBe('date_future');
    now += 1000;
    expect(outcome(eatenOn, '2027-01-06')).toBe('2027-01-06');
  });

  test.each(['2026-02-30', '0000-01-01', '2026-1-5', '2026-01-05T00:00:00Z'])(
    '%s is refused',
    date => {
      const { eatenOn } = mealFieldsSchema(Date.now).shape;
      expect(outcome(eatenOn, date)).toBe('date_invalid');
    },
  );
});
