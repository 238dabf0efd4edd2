import { WEEKDAYS } from '@cheap-eats/domain';
import { quote, refuse } from '../../problems.ts';
import type { Span } from '../spans.ts';
import type { Meal } from '../words/tokens.ts';
import { type Closing, closedDaysOf } from './closings.ts';
import { type DaySelection, selectDays } from './parseDays.ts';
import type { Phrase } from './parsePhrases.ts';
import type { Timing } from './parseTimes.ts';

/** Some days, and every span that is written under them. */
export interface DayGroup extends DaySelection {
  text: string;
  spans: Span[];
  limits?: boolean;
  adds?: boolean;
}

interface Scope {
  /** Absent where no days are named. */
  group?: DayGroup;
  meal?: Meal;
  /** The meal was named for these days, and not just earlier in the cell. */
  ownsMeal?: boolean;
  within?: '(' | 'aside';
}

/** A timing with the days and the meal that govern it. */
export interface Rule extends Scope {
  timing: Timing;
  text: string;
  /** What was named since the last timing. */
  fresh: { days?: string; meal?: string };
  /** How many semicolons come before it. */
  clause: number;
}

/** Walks a cell's phrases and keeps track of what governs each timing. */
class Scoper {
  readonly rules: Rule[] = [];
  readonly closings: Closing[] = [];
  private scope: Scope = {};
  private fresh: Rule['fresh'] = {};
  private clause = 0;
  private readonly outer: Scope[] = [];
  /** "ランチ 平日… 土日… ディナー…" nests days in meals; "平日 ランチ… ディナー…" does the reverse. */
  private ledBy?: 'days' | 'meals';

  read(phrase: Phrase, later: Phrase[]): void {
    switch (phrase.kind) {
      case '(':
        return this.enter('(');
      case ')':
        this.leave('aside');
        return this.leave('(');
      case 'aside':
        this.leave('aside');
        return this.enter('aside');
      case 'break':
        if (phrase.text.startsWith(';')) this.clause += 1;
        return this.leave('aside');
      case 'days':
        return this.nameDays(phrase);
      case 'otherDays':
        return this.nameOtherDays(phrase.text);
      case 'meal':
        return this.nameMeal(phrase.meal, phrase.text);
      case 'closed':
        return this.close(phrase.closings, phrase.text, later);
      default:
        return this.addRule(phrase, phrase.text);
    }
  }

  refuseUnused(label = this.fresh.days ?? this.fresh.meal): void {
    if (label) refuse(`${quote(label)} has no hours`);
  }

  private enter(within: Scope['within']): void {
    this.outer.push(this.scope);
    this.scope = { ...this.scope, within };
  }

  /** Brackets round a label alone, as in (月〜金) 11:00-22:00, do not bound it. */
  private leave(within: Scope['within']): void {
    if (this.scope.within !== within) return;
    const outer = this.outer.pop() ?? {};
    const isLabel = this.fresh.days ?? this.fresh.meal;
    this.scope = isLabel ? { ...this.scope, within: outer.within } : outer;
  }

  private nameDays(selection: Omit<DayGroup, 'spans'>): void {
    if (this.fresh.days) this.refuseUnused();
    const enclosing = this.outer.at(-1)?.group?.days ?? WEEKDAYS;
    const days = selectDays(selection, enclosing);
    const isDaily = selection.daily && selection.excluded.length === 0;

    if (!selection.adds) this.ledBy ??= 'days';
    const keepsMeal =
      this.ledBy === 'meals' || this.fresh.meal || this.scope.within;
    this.scope.group = isDaily ? undefined : { ...selection, days, spans: [] };
    this.scope.meal = keepsMeal ? this.scope.meal : undefined;
    this.scope.ownsMeal = Boolean(this.fresh.meal);
    this.fresh.days = selection.text;
  }

  private nameOtherDays(text: string): void {
    const days = WEEKDAYS.filter(
      day => !this.rules.some(rule => rule.group?.days.includes(day)),
    );
    if (days.length === 0 || days.length === WEEKDAYS.length) {
      this.refuseUnused(text);
    }
    this.nameDays({ days, excluded: [], text });
  }

  private nameMeal(meal: Meal, text: string): void {
    if (!this.fresh.days && !this.scope.ownsMeal) this.leave('aside');
    this.ledBy ??= 'meals';
    if (this.scope.group && this.rules.some(rule => rule.meal === meal)) {
      this.ledBy = 'days';
    }
    if (this.ledBy === 'meals' && !this.fresh.days && !this.scope.within) {
      this.scope.group = undefined;
    }
    this.scope.meal = meal;
    this.scope.ownsMeal = true;
    this.fresh.meal = text;
  }

  /** In "ランチ11:00-14:00(日曜休み) ディナー…" only lunch is off. */
  private close(closings: Closing[], text: string, later: Phrase[]): void {
    const { meal, within } = this.scope;
    const days = closedDaysOf(closings);
    const isAboutMeal =
      within &&
      days.length === closings.length &&
      !text.includes('定休') &&
      later.some(({ kind }) => kind === 'meal');
    if (meal && isAboutMeal) {
      this.closings.push({ kind: 'mealLimit', days, meal, only: false, text });
    } else this.closings.push(...closings);

    // As in 土曜はランチのみ 11:00-15:00.
    const [limit] = closings;
    const next = later.find(({ kind }) => kind !== '(');
    if (limit?.kind === 'mealLimit' && limit.only && next?.kind === 'span') {
      this.nameDays({ days: limit.days, excluded: [], text });
      this.nameMeal(limit.meal, text);
    }
  }

  private addRule(timing: Timing, text: string): void {
    if (timing.kind === 'span') this.scope.group?.spans.push(timing.span);
    const { fresh, clause, scope } = this;
    this.rules.push({ timing, text, fresh, clause, ...scope });
    this.fresh = {};
  }
}

export function toRules(phrases: Phrase[]): Pick<Scoper, 'rules' | 'closings'> {
  const scoper = new Scoper();
  phrases.forEach((phrase, index) =>
    scoper.read(phrase, phrases.slice(index + 1)),
  );
  scoper.refuseUnused();
  return scoper;
}
