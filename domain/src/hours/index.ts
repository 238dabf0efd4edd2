export { spansOn } from './daySpans.ts';
export { deriveMealTimes } from './mealTimes.ts';
export * from './openState.ts';
export { isPriceOld, priceAt } from './prices.ts';
