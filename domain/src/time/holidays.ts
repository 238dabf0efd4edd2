import holidayJp from '@holiday-jp/holiday_jp';
import type { PlainDate } from '../records/index.ts';

// The library's own isHoliday lists every holiday since 1970 on each call.
export const isHoliday = (date: PlainDate) => date in holidayJp.holidays;
