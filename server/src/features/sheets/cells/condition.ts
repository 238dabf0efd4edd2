import {
  MEAL_TIMES,
  type PriceCondition,
  toClockTime,
  WEEKDAYS,
} from '@cheap-eats/domain';
import { isWeekday } from '../hours/days.ts';
import { lacksHalf, minutesOf } from '../hours/grammar/clock.ts';
import {
  type DaySelection,
  parseDays,
  selectDays,
} from '../hours/grammar/parseDays.ts';
import { parseOneEnd, parseSpan } from '../hours/grammar/parseTimes.ts';
import { TokenStream } from '../hours/grammar/TokenStream.ts';
import type { Span } from '../hours/spans.ts';
import { HOURS_VOCABULARY, vocabularyOf } from '../hours/words/tokenize.ts';
import { word } from '../hours/words/tokens.ts';
import { writeDays, writeSpan } from '../hours/writeSchedule.ts';
import { quote, refuse } from '../problems.ts';
import { withoutGaps } from '../withoutGaps.ts';

/** Late-night hours end at 05:00 in Japanese labour law, and chains' surcharges with them. */
const END_OF_NIGHT = 5 * 60;

const VOCABULARY = vocabularyOf([
  word(
    /深夜(?:料金|割増)?|割り?増し?|加算|増し?|料金|価格|として|[をが]|(?:late[- ]night )?(?:surcharge|fee)|extra/,
    { kind: 'filler' },
  ),
  word(/\+?\s*(?<percent>\d\d?(?:\.\d+)?|100)\s*%/, ({ percent }) => ({
    kind: 'percent',
    percent: Number(percent),
  })),
  ...HOURS_VOCABULARY.words,
]);

/** condition := (days | meal | percent | lateHours | only)*, as in 平日ランチのみ or "+7% after 22:00". */
export function parseCondition(text: string): PriceCondition {
  const tokens: TokenStream = new TokenStream(text, VOCABULARY);
  const condition: PriceCondition = {};
  let selection: DaySelection | undefined;
  let percent: number | undefined;
  let late: Span | undefined;

  while (!tokens.done) {
    const start = tokens.position;
    tokens.skip('and', 'only', 'break', 'aside', '(', ')');
    selection ??= parseDays(tokens);
    percent ??= tokens.take('percent')?.percent;
    late ??= tokens.attempt(parseSpan) ?? tokens.attempt(parseLateStart);
    const meal = tokens.attempt(parseMeal);
    if (meal) condition.meals = [...(condition.meals ?? []), meal];
    if (tokens.position === start) tokens.fail();
  }

  // Without "only", 土日は22時以降+7% would limit the surcharge and not the price.
  const limitsSurcharge =
    percent && (selection ?? condition.meals) && !/のみ|限定|only/i.test(text);
  if (
    !percent !== !late ||
    limitsSurcharge ||
    selection?.days.every(isWeekday) === false
  ) {
    refuse(
      `${quote(text)} is not a condition like "weekday lunch only" or "+7% after 22:00"`,
    );
  }
  if (percent && late) {
    condition.lateSurcharge = {
      from: toClockTime(late.open),
      to: toClockTime(late.close),
      percent,
    };
  }
  if (selection) {
    condition.days = selectDays(selection, WEEKDAYS).filter(isWeekday);
  }
  if (selection?.workdays || selection?.excluded.includes('holiday')) {
    condition.exceptHolidays = true;
  }
  return condition;
}

function parseMeal(tokens: TokenStream) {
  const label = tokens.take('meal');
  return MEAL_TIMES.find(meal => meal === label?.meal);
}

function parseLateStart(tokens: TokenStream): Span | undefined {
  const start = parseOneEnd(tokens);
  return start?.kind === 'opens' && !lacksHalf(start.time)
    ? { open: minutesOf(start.time), close: END_OF_NIGHT }
    : undefined;
}

/** One spelling for each condition, and undefined for one that limits nothing. */
export function tidyCondition(
  condition: PriceCondition,
): PriceCondition | undefined {
  const { meals, days } = condition;
  const someDays = days && WEEKDAYS.filter(day => days.includes(day));
  const tidy = withoutGaps({
    ...condition,
    meals: meals && MEAL_TIMES.filter(meal => meals.includes(meal)),
    days: someDays?.length === WEEKDAYS.length ? undefined : someDays,
  });
  return Object.keys(tidy).length > 0 ? tidy : undefined;
}

export function writeCondition({
  days,
  exceptHolidays,
  meals,
  lateSurcharge: late,
}: PriceCondition): string {
  const limits = [
    meals?.join(', '),
    days && writeDays(days),
    exceptHolidays && 'except holidays',
  ].filter(Boolean);
  return [
    limits.length > 0 && `${limits.join(' ')} only`,
    late &&
      `surcharge ${late.percent}% ${writeSpan({ open: late.from, close: late.to })}`,
  ]
    .filter(Boolean)
    .join('; ');
}
