import type { HolidayShift } from '@cheap-eats/domain';
import { DAY_EN, DAY_JA, weekdayNamed } from './dayWords.ts';
import { word } from './tokens.ts';

const HOLIDAY = '(?:祝祭?日?|祭日|祝?休日)';
const IF_HOLIDAY = `(?:(?<from>${DAY_JA})が?|定休日が)?${HOLIDAY}(?:(?:の|(?:に[あ当]たる|と重なる|と重なった))(?:場合|時|とき|際)は?|なら|は)[、,\\s]*`;
const BUT_OPEN = '(?:営業し?[、,・\\s]*)?';
const CLOSES =
  '(?:[がにをは]?(?:振り?替え?)?(?:定休日?|休業日?|休日|お?休み|代休|休)?)';
const IF_HOLIDAY_EN = `(?:if|when|on) (?:(?:it|(?<from>${DAY_EN})) (?:is|falls on) )?(?:a )?(?:public |national )?holidays?`;
const NEXT = '(?:or |closed )?(?:the )?(?:next|following)';

const SHIFTS: [HolidayShift | undefined, string][] = [
  ['open', `${IF_HOLIDAY}(?:通常)?(?:営業|開店)`],
  ['open', `(?<=[(※])${HOLIDAY}営業`],
  ['open', `open ${IF_HOLIDAY_EN}`],
  [
    'nextDay',
    `${IF_HOLIDAY}${BUT_OPEN}(?:その)?(?:翌日?|次の日)の?(?<to>${DAY_JA})?${CLOSES}`,
  ],
  ['nextDay', `${IF_HOLIDAY}${BUT_OPEN}(?<to>${DAY_JA})${CLOSES}`],
  ['nextDay', `(?:${NEXT} day|(?:or )?(?<to>${DAY_EN})) ${IF_HOLIDAY_EN}`],
  [
    'nextWorkday',
    `${IF_HOLIDAY}${BUT_OPEN}(?:翌|次の|直後の)(?:平日|営業日)${CLOSES}`,
  ],
  [
    'nextWorkday',
    `${NEXT} (?:weekday|(?:work|working|business) ?day) ${IF_HOLIDAY_EN}`,
  ],
  [undefined, `(?<=\\()${HOLIDAY}(?:[もを]?含む|(?:の場合も|でも)休[み業]?)`],
];

/** What becomes of a closed day that is a public holiday. */
export const SHIFT_WORDS = SHIFTS.map(([shift, pattern]) =>
  // A time after it, as in 祝日は翌2時まで, makes it hours and no shift.
  word(`${pattern}(?![日曜朝]*\\d)`, ({ from, to }) => ({
    kind: 'shift',
    shift,
    from: from ? weekdayNamed(from) : undefined,
    to: to ? weekdayNamed(to) : undefined,
  })),
);
