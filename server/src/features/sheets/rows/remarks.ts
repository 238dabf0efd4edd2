import { saysBeforeTax, saysWithTax } from '../cells/price.ts';
import { quote, refuse } from '../problems.ts';
import { headingOf, type Layout } from './layout.ts';
import { type Cells, plainText } from './Row.ts';

const REMARK = /^[※*＊#■□●◆▼★【＜<]/;
const TOTAL = /^(?:[合小総]?計|平均|(?:sub)?total|average)$/i;
const FIGURE = /^[¥￥\\]?[\d,.]+[円件]?$/;

/** A line among the rows that is none: ■博多エリア, ※価格は税込 or 合計. */
export function isRemarkOrTotal(cells: Cells): boolean {
  const first = plainText(cells.find(Boolean));
  if (!TOTAL.test(first) && !REMARK.test(first)) return false;
  const others = cells.map(plainText).filter(text => text && text !== first);
  return others.every(text => TOTAL.test(first) && FIGURE.test(text));
}

/** A remark that prices are before tax may speak of all or of some, so it is not applied. */
export function checkTaxRemark(cells: Cells, layout: Layout): void {
  const { columns, fixedValues } = layout;
  const remark = cells.map(plainText).find(saysBeforeTax);
  const isSettled =
    !columns.has('priceYen') ||
    columns.has('priceBeforeTax') ||
    columns.has('tax') ||
    fixedValues.has('tax') ||
    saysWithTax(`${headingOf(layout, 'priceYen')} ${remark}`);
  if (remark && !isSettled) {
    refuse(
      `says ${quote(remark)}: head the prices 税抜価格 if all are before tax, or else 税込価格`,
    );
  }
}
