export { MINUTES_PER_DAY, toClockTime, toMinutes } from './clockTime.ts';
export * from './holidays.ts';
export * from './japanTime.ts';
export { addDays, daysBetween, isPlainDate, weekdayOf } from './plainDate.ts';
