import { DASH } from './keywords.ts';
import { type Time, word } from './tokens.ts';

const NEXT_DAY = '(?<next>(?:翌[日朝]?|\\(翌日?\\))\\s*)?';
// 夜 says "p.m." only at the end of a range; before one it labels dinner.
const PREFIX = `(?:(?<prefix>午前|午後|[ap]\\.?m\\.?|(?<=(?:${DASH}|から)\\s*翌?)(?:深夜|夜中|早?朝|昼|夕方|夜))\\s*)?`;
// Listing sites run two spans together, as in 11:00~15:0017:00~22:00.
const END_OF_DIGITS = '(?:(?!\\d)|(?<=:\\d\\d)(?=\\d\\d:\\d\\d))';
const DIGITS =
  '(?<hour>\\d\\d?)(?<rest>\\s?(?::|;(?=[03]0(?!:)))\\s?(?<colon>\\d\\d)(?::00)?|\\.(?<dot>[0-5][05])|時(?!間)(?:(?<kanji>\\d\\d?)(?:分|(?![\\d時:]))|(?<halfPast>半))?)?';
const SUFFIX =
  '(?:\\s*(?<suffix>[ap])\\.?m\\.?(?!\\d))?(?<after>\\s*\\(?(?:the )?next day\\)?|\\(翌日?\\))?';

function halfOf(prefix: string, hour: number): Time['half'] {
  if (/^(?:深夜|夜中|夜)$/.test(prefix)) {
    return hour < 6 || hour === 12 ? 'am' : 'pm';
  }
  if (prefix === '昼') return hour < 6 ? 'pm' : undefined;
  return /^(?:午後|夕方|p)/i.test(prefix) ? 'pm' : 'am';
}

export const TIME_WORDS = [
  word(NEXT_DAY + PREFIX + DIGITS + END_OF_DIGITS + SUFFIX, groups => {
    const { prefix, suffix, rest, colon, dot, kanji, halfPast } = groups;
    const hour = Number(groups.hour);
    const marker = prefix ?? suffix;
    const plainStyle = groups.hour?.match(/^0\d/) ? 'padded' : undefined;
    return {
      kind: 'time',
      hour,
      minute: halfPast ? 30 : Number(colon ?? dot ?? kanji ?? 0),
      half: marker && hour <= 12 ? halfOf(marker, hour) : undefined,
      nextDay: Boolean(groups.next ?? groups.after),
      style: prefix ? 'prefixed' : (rest ?? suffix) ? plainStyle : 'bare',
    };
  }),
  word(/(?<hour>[0-2]\d)(?<minute>[03]0|[14]5)(?!\d)/, ({ hour, minute }) => ({
    kind: 'time',
    hour: Number(hour),
    minute: Number(minute),
    style: 'padded',
  })),
  word(/正午|(?:12\s*)?noon|midday/, {
    kind: 'time',
    hour: 12,
    minute: 0,
    half: 'pm',
  }),
  word(/(?:12\s*)?midnight/, {
    kind: 'time',
    hour: 0,
    minute: 0,
    style: 'padded',
  }),
  word(
    /各?(?:閉店|営業終了)?(?:時間|時刻)?の?(?<count>\d+)(?:分|(?<hours>時間))前(?:まで)?/,
    beforeClose,
  ),
  word(
    /(?<count>\d+)\s*(?:min(?:ute)?s?\.?|(?<hours>hours?)) before(?: clos(?:ing|e))?/,
    beforeClose,
  ),
];

function beforeClose({ count, hours }: Partial<Record<string, string>>) {
  return {
    kind: 'beforeClose',
    minutes: Number(count) * (hours ? 60 : 1),
  } as const;
}
