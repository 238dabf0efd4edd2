import { quote, refuse } from '../../problems.ts';
import { type DaysPhrase, isMark, type Phrase } from './parsePhrases.ts';

type Days = DaysPhrase & Phrase;

const isDays = (phrase: Phrase): phrase is Days => phrase.kind === 'days';
const isSpan = ({ kind }: Phrase) => kind === 'span';

/**
 * Moves days that follow their hours, as in "11:00-22:00 Mon-Fri" and
 * "11:30-14:00(平日のみ)", in front of them, with brackets to bound them.
 */
export function leadWithDays(phrases: Phrase[]): Phrase[] {
  const allFollow = daysAlwaysFollow(phrases);
  const settled: Phrase[] = [];
  const recent: Phrase[] = [];

  phrases.forEach((phrase, index) => {
    if (
      !isDays(phrase) ||
      !(allFollow || follows(phrase, recent, phrases.slice(index + 1)))
    ) {
      recent.push(phrase);
      return;
    }
    if (isRemark(phrase, phrases)) refuse(`${quote(phrase.text)} has no hours`);
    const isBracketed = phrases[index + 1]?.kind === ')';
    const start = startOfReach(phrase, recent, isBracketed && !allFollow);
    const reach = recent
      .splice(start)
      .filter(each => !isMark(each) || each.kind === 'break');
    settled.push(
      ...recent.splice(0),
      { kind: '(', text: '(' },
      { ...phrase, adds: true },
      ...reach,
    );
    if (!isBracketed) settled.push({ kind: ')', text: ')' });
  });
  return [...settled, ...recent];
}

/** 土日営業 and 土日は通し do not shut the other days, and a lone 月曜 may be the closed day. */
const isRemark = (days: Days, phrases: Phrase[]) =>
  !days.limits &&
  (/は|通[し常]|営業|open/i.test(days.text) ||
    phrases.filter(isDays).flatMap(each => each.days).length === 1);

function isLeftOver(after: Phrase[]): boolean {
  const next = after.find(phrase => !isMark(phrase));
  return !next || next.kind === 'days' || next.kind === 'closed';
}

function daysAlwaysFollow(phrases: Phrase[]): boolean {
  const last = phrases.findLast(isDays);
  return (
    last?.limits === false &&
    phrases.find(phrase => isDays(phrase) || isSpan(phrase))?.kind === 'span' &&
    isLeftOver(phrases.slice(phrases.indexOf(last) + 1))
  );
}

function follows(days: Days, before: Phrase[], after: Phrase[]): boolean {
  if (isLeftOver(after)) return true;

  const previous = before.findLast(
    phrase => !isMark(phrase) || (phrase.kind === 'break' && !days.limits),
  );
  if (previous?.kind !== 'span' && previous?.kind !== 'lastOrder') return false;

  const [next] = after;
  if (days.limits && next?.kind === 'meal' && before.at(-1)?.kind !== 'break') {
    refuse(
      `${quote(days.text)} may belong to the hours before it or after it: put it in brackets`,
    );
  }
  if (days.limits) return next?.kind === ')' || next?.kind === 'break';

  const label = after.find(phrase => !isMark(phrase));
  const isNewMeal =
    label?.kind === 'meal' &&
    !before.some(
      phrase => phrase.kind === 'meal' && phrase.meal === label.meal,
    );
  return (
    next?.kind === ')' &&
    isNewMeal &&
    before.some(({ kind }) => kind === 'meal') &&
    !before.some(isDays)
  );
}

/** Days in brackets reach back over one span, and others over all that have none. */
function startOfReach(
  days: Days,
  before: Phrase[],
  isBracketed: boolean,
): number {
  const isGoverned = before.some(isDays);
  const span =
    isBracketed || isGoverned
      ? before.findLastIndex(isSpan)
      : before.findIndex(isSpan);
  const isCutOff = before
    .slice(span)
    .some(({ kind }) => kind === 'days' || kind === 'closed');
  if (span < 0 || (isGoverned && !days.limits) || isCutOff) {
    refuse(`${quote(days.text)} has no hours`);
  }
  return before[span - 1]?.kind === 'meal' ? span - 1 : span;
}
