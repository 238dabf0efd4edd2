import { cellText } from '../cells/text.ts';
import { DAY_EN } from '../hours/words/dayWords.ts';
import { blame } from '../problems.ts';
import { foldHeading } from './fields.ts';
import type { Row } from './Row.ts';

const DAYS = `(?:[月火水木金土日祝平][曜前]?|${DAY_EN}|weekdays?|weekends?|holidays?)+`;
const ABOUT_DAYS = new RegExp(
  `^(?:営業時間|hours)?${DAYS}の?(?:営業時間|hours)?$`,
);
const ABOUT_HOURS = /営業時間|hours|^(?:ラストオーダー|lastorders?|lo)$/;
const REMARKS = /(?:時間|日時)の?(?:特記事項|備考)$/;
const NO_HOURS = /^(?:[×✕x]|なし|無し|none)$/i;

/** Whether a column, such as 土日営業時間 or Monday, holds a part of the hours. */
export const isAboutHours = (heading: string) =>
  [ABOUT_DAYS, ABOUT_HOURS, REMARKS].some(kind =>
    kind.test(foldHeading(heading)),
  );

/** A row's hours as one text, however many columns they are spread over. */
export function joinHours(row: Row): string {
  const { layout, cells } = row;
  const [opens, closes] = [row.lines('opens'), row.lines('closes')];
  const usual =
    row.lines('hours') || ((opens || closes) && `${opens}-${closes}`);
  return [
    usual && `${row.lines('openDays')} ${usual}`,
    ...layout.moreHours.map(index =>
      under(
        layout.headings[index] ?? '',
        blame('hours', () => cellText(cells[index])),
      ),
    ),
    under('holidays', row.lines('holidayHours')),
    under('holiday eves', row.lines('holidayEveHours')),
  ]
    .join('\n')
    .trim();
}

function under(heading: string, text: string): string {
  if (text === '') return '';
  const topic = foldHeading(heading);
  if (NO_HOURS.test(text))
    return ABOUT_DAYS.test(topic) ? `※${heading} 休み` : '';
  return REMARKS.test(topic) ? `※${text}` : `※${heading} ${text}`;
}
