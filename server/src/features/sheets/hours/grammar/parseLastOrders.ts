import type { Time } from '../words/tokens.ts';
import { parseTime, type Timing } from './parseTimes.ts';
import type { TokenStream } from './TokenStream.ts';

/**
 * A run of last orders in any wording: "L.O.21:30", "21:30 LO",
 * "料理L.O. 22:00 ドリンクL.O. 22:30", "LO 閉店30分前". Those for food come first.
 */
export function parseLastOrders(tokens: TokenStream): Timing | undefined {
  // A lone time in brackets after the hours is a last order too.
  let announced = tokens.follows('(') && tokens.sees('time', ')');
  let forDrinks = false;
  const food: Time[] = [];
  const drinks: Time[] = [];

  while (!tokens.done) {
    if (tokens.take('lastOrder')) announced = true;
    else if (tokens.take('food')) forDrinks = false;
    else if (tokens.take('drink')) forDrinks = true;
    else if (tokens.sees('time') && !tokens.sees('time', 'to')) {
      const time = parseTime(tokens);
      const times = forDrinks || takeDrinksRemark(tokens) ? drinks : food;
      if (time) times.push(time);
      tokens.take('until');
    } else if (!announced || !tokens.take('and')) break;
  }
  if (!announced) return undefined;
  if (food.length > 0) return { kind: 'lastOrder', times: food };
  if (drinks.length > 0) {
    return { kind: 'lastOrder', times: drinks, forDrinks: true };
  }

  const beforeClose = tokens.take('beforeClose');
  if (beforeClose && forDrinks) return { kind: 'lastOrder', times: [] };
  return beforeClose && { kind: 'beforeClose', minutes: beforeClose.minutes };
}

/** As in "22:00(フード) 22:30(ドリンク)". */
function takeDrinksRemark(tokens: TokenStream): boolean {
  const forDrinks = tokens.sees('(', 'drink', ')');
  if (forDrinks || tokens.sees('(', 'food', ')')) tokens.position += 3;
  return forDrinks;
}

/** "11:00-22:00 (L.O.)" gives the last order as the closing time. */
export function takeLastOrderMark(tokens: TokenStream): boolean {
  if (tokens.sees('(', 'lastOrder', ')')) {
    tokens.position += 3;
    return true;
  }
  if (!tokens.sees('lastOrder')) return false;

  const start = tokens.position;
  const hasOwnTime = parseLastOrders(tokens) !== undefined;
  tokens.position = hasOwnTime ? start : start + 1;
  return !hasOwnTime;
}
