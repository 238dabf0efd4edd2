import { type Category, parseYen } from '@cheap-eats/domain';
import { quote, refuse } from '../problems.ts';
import { usualWidth } from './text.ts';

const STANDARD_TAX = 10;
const REDUCED_TAX = 8;

export interface TypedPrice {
  yen: number;
  /** The percentage still to add. */
  tax: number | 'byCategory';
}

const BEFORE_TAX =
  /税別|税抜き?|外税|本体|\+\s*(?:消費)?税|(?:\+|plus|before|excl?\.?|excluding)\s*tax|tax\s+(?:excluded|not included)/gi;
const WITH_TAX =
  /税(?:\d+%)?込み?|内税|(?:with|incl?\.?|including)\s*tax|tax\s+(?:included|incl?\.?)/gi;
const TAKEAWAY = /テイクアウト|お?持ち?帰り|軽減税率|take[ -]?(?:away|out)/gi;
const TAX_RATE = /(?<!\d)(8|10)\s*%/g;
const DECORATION =
  /価格|並盛?り?|円|yen|jpy|[¥\\()[\]・:、]|\.0+(?!\d)(?<!\.000)|\.?[-−ー―]\s*(?=$|\()/gi;
const APPROXIMATE =
  /約|およそ|前後|程度|[くぐ]らい|位|ほど|円台|about|approx|around|roughly|ish|ca\.|[?≈≒]/i;
const RANGE =
  /[~〜]|から|より|まで|以[上下内]|未満|from|up to|under|\d\D{0,2}(?:[-–—−ー]|to)\D{0,2}\d|\+$/i;
const RESTATED = /\d[^\d/・、]*[(税]\D*\d/;
const AMOUNT = /\d+(?:[,.]\d+)*/g;

export const saysBeforeTax = (text: string) => text.search(BEFORE_TAX) >= 0;
export const saysWithTax = (text: string) => text.search(WITH_TAX) >= 0;

/** One exact price. Anything less is refused, never guessed. */
export function parsePrice(typed: string): TypedPrice {
  const text = usualWidth(typed);
  const refuseAs = (fault: string) =>
    refuse(
      `${quote(typed)} ${fault}: give the one price on the menu, in whole yen`,
    );
  if (APPROXIMATE.test(text)) refuseAs('is an approximate price');
  if (RANGE.test(text)) refuseAs('is a range');

  const figures = [BEFORE_TAX, WITH_TAX, TAKEAWAY, TAX_RATE, DECORATION].reduce(
    (rest, words) => rest.replace(words, ' '),
    text,
  );
  const amounts = (figures.match(AMOUNT) ?? []).map(
    amount => parseYen(amount) ?? 0,
  );
  const beforeTax = saysBeforeTax(text);
  const withTax = saysWithTax(text);
  const isPair =
    (beforeTax || withTax) && RESTATED.test(text) && differByTax(amounts);
  if (amounts.length > 1 && !isPair) refuseAs('holds two prices or more');

  const yen = Math.max(0, ...amounts);
  if (yen < 1 || /[^\s,]/.test(figures.replace(AMOUNT, ''))) {
    refuseAs('is not a price');
  }
  if (isPair || !beforeTax) return { yen, tax: 0 };
  if (withTax) refuseAs('is marked both with and without tax');
  return { yen, tax: statedTax(text) ?? 'byCategory' };
}

export function priceWithTax(
  { yen, tax }: TypedPrice,
  category?: Category,
): number {
  const percent = tax === 'byCategory' ? taxOn(category) : tax;
  return Math.floor((yen * (100 + percent)) / 100);
}

function taxOn(category?: Category): number {
  if (!category) refuse('is needed to add tax to the price', 'category');
  return category === 'conbini' ? REDUCED_TAX : STANDARD_TAX;
}

function statedTax(text: string): number | undefined {
  const [rate] = text.match(TAX_RATE) ?? [];
  if (rate) return parseInt(rate, 10);
  return text.search(TAKEAWAY) >= 0 ? REDUCED_TAX : undefined;
}

/** Menus state one price twice, as in 600円（税込660円）. */
function differByTax(amounts: number[]): boolean {
  const [net, gross] = [Math.min(...amounts), Math.max(...amounts)];
  return (
    amounts.length === 2 &&
    [STANDARD_TAX, REDUCED_TAX].some(
      tax => Math.abs(net * (100 + tax) - gross * 100) < 100,
    )
  );
}
