// The rules of opening hours again, minute by minute, sharing no code with the product.
import holidayJp from '@holiday-jp/holiday_jp';

export const DAY = 1440;

export const minutesOf = time => {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
};

const shift = (date, days) =>
  new Date(Date.parse(date) + days * 864e5).toISOString().slice(0, 10);
export const weekday = date => new Date(date).getUTCDay();
export const holiday = date => Boolean(holidayJp.holidays[date]);
const workday = date => !holiday(date) && ![0, 6].includes(weekday(date));

function isNamed(closure, date) {
  if (closure.kind === 'dates') {
    const [from, day, to] = [closure.from, date.slice(5), closure.to];
    return from <= to ? from <= day && day <= to : !(to < day && day < from);
  }
  const alike = [-4, -3, -2, -1, 0, 1, 2, 3, 4]
    .map(weeks => shift(date, weeks * 7))
    .filter(other => other.slice(0, 7) === date.slice(0, 7));
  return (
    weekday(date) === closure.day &&
    (closure.kind === 'weekday' ||
      alike.at(closure.nth > 0 ? closure.nth - 1 : -1) === date)
  );
}

function dayOffFor(closure, date) {
  if (!closure.onHoliday || !holiday(date)) {
    return date;
  }
  let next = shift(date, 1);
  while (closure.onHoliday === 'nextWorkday' && !workday(next)) {
    next = shift(next, 1);
  }
  return closure.onHoliday === 'open' ? null : next;
}

function spansOf(schedule, date) {
  const recent = Array.from({ length: 7 }, (_, days) => shift(date, -days));
  const isShut = schedule.closures?.some(closure =>
    recent.some(
      day => isNamed(closure, day) && dayOffFor(closure, day) === date,
    ),
  );
  const usual = schedule.hours.filter(({ day }) => day === weekday(date));
  if (isShut || usual.length === 0) {
    return [];
  }
  return (
    (holiday(date) && schedule.holidayHours) ||
    (holiday(shift(date, 1)) && schedule.holidayEveHours) ||
    usual
  );
}

/** Each minute of a span from its day's midnight, and whether it takes orders. */
export function minutesIn({ open, close, lastOrder = close }) {
  const minutes = [];
  let at = minutesOf(open);
  let takesOrders = true;
  do {
    minutes.push({ at, takesOrders });
    at += 1;
    takesOrders &&= at % DAY !== minutesOf(lastOrder);
  } while (at % DAY !== minutesOf(close));
  return minutes;
}

/** 'serving', 'finishing' or 'shut' for each minute of some days from a date. */
export function timeline(schedule, date, days) {
  const line = Array((days + 2) * DAY).fill('shut');
  for (let day = -1; day <= days; day++) {
    const minutes = spansOf(schedule, shift(date, day)).flatMap(minutesIn);
    for (const { at, takesOrders } of minutes) {
      const minute = day * DAY + at;
      if (minute >= 0 && line[minute] !== 'serving') {
        line[minute] = takesOrders ? 'serving' : 'finishing';
      }
    }
  }
  for (let minute = line.length - 1; minute > 0; minute--) {
    if (line[minute] === 'serving' && line[minute - 1] === 'finishing') {
      line[minute - 1] = 'serving';
    }
  }
  return line.slice(0, days * DAY);
}
