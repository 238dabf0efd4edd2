import { MONTH } from '../cells/months.ts';

/** What Excel would run as a formula, or turn into a number or a date. */
const NOT_KEPT_AS_TEXT = new RegExp(
  `^'*(?:[=+\\-@#]|[($¥\\\\.RHS]?\\d|${MONTH}[\\s/-]*\\d|(?:true|false)$)`,
  'i',
);

const needsGuard = (text: string) =>
  NOT_KEPT_AS_TEXT.test(text.normalize('NFKC'));

/** CSV has no text type, so a leading apostrophe marks text. */
export const guardText = (text: string) =>
  needsGuard(text) ? `'${text}` : text;

/** Undoes `guardText`, and the ="0012" that other programs write. */
export function unguardText(cell: string): string {
  if (cell.startsWith("'") && needsGuard(cell)) return cell.slice(1);
  return cell.startsWith('=') ? cell.replace(/^="([^"]*)"$/, '$1') : cell;
}
