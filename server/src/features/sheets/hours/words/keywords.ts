import { type Keyword, type Meal, word } from './tokens.ts';

export const DASH = '[-~〜〰∼‐‑‒–—―−ー─━→⇒]';

const TAKEAWAY =
  '(?:テイクアウト|お?持ち?帰り|ドライブスルー|デリバリー|take-?(?:away|out)|drive-thru)';

const KEYWORDS: [Keyword, string | RegExp][] = [
  ['(', /\(/],
  [')', /\)/],
  ['and', /[,、・･·•/&+]|and|と|及び|および|並びに/],
  [
    'break',
    /[\r\n;|。.]\s*|(?:通常)?営業(?:時間|日(?![曜祝・]))|(?:opening |business )?hours/,
  ],
  ['aside', /[※*]|ただし|但し|なお|備考|but/],
  ['from', /from|after|opens? at|開店|オープン/],
  ['to', `${DASH}+|から|より|以降|to|till?|until|thru|through|closes at`],
  ['until', /まで|迄|(?<!まで)閉店|close(?=[:\s]*(?:\d|\)|$))/],
  ['only', /のみ|限定|だけ|only/],
  ['except', /except(?: for)?|excluding|excl\.?/],
  ['excepted', /以外|[をは]?(?:除く|のぞく|除き)/],
  [
    'otherDays',
    /その他(?:の曜?日)?|それ以外|上記以外|(?:all )?other days|otherwise/,
  ],
  ['open', /営業(?:中|します)?|open/],
  ['allDay', /24\s*(?:時間|h|hrs?|hours?(?: a day)?|\/7)|終日(?=営業)/],
  [
    'closed',
    /定休日?|(?:終日|店)?休(?:業日?|み|店日?|館日?)?|店休日|お休み|休日(?=:\s*[月火水木金])|clos(?:ed|ing)(?: days?)?|off/,
  ],
  [
    'neverClosed',
    /(?:年中|365日|基本的?に?|原則)?無休|365日(?:営業)?|(?:特に)?(?:なし|無し?)|ありません|none|never|no(?: (?:regular |fixed )?(?:holidays|clos(?:ed|ing) days))?|(?:open )?(?:all year(?: round)?|year-round)/,
  ],
  [
    'pause',
    /(?:昼|中)?休憩(?:時間)?(?:あり)?|[昼中]休み|準備中|(?<=まで)閉店|(?:店内)?清掃(?:作業|時間)?(?:のため|の為)?(?:一時)?(?:休業|閉店)?|break/,
  ],
  [
    'lastOrder',
    /L\.?\s?\/?O\.?|O\.?S\.?|ラスト・?オーダー?|オーダーストップ|最終(?:入店|受付|注文|オーダー)(?:時間)?|ご?(?:入店|注文)(?=は)|last (?:orders?|entry|call)/,
  ],
  // Listing sites add these tags, which repeat what the hours say.
  [
    'filler',
    /(?:(?:ランチ|朝食|日曜|始発まで)営業|夜1[02]時以降入店可)(?=、|\s*$|\s+定休)/,
  ],
  // They also list the day after a holiday among the ordinary days.
  ['filler', /・祝後日(?<=(?:[月火水木金]・){3}[土日祝前・]*祝後日)/],
  ['filler', /(?:店内(?:飲食)?|イートイン|第?[1-3一二三]部)(?=[:\s\]】]*\d)/],
  ['filler', /(?:(?:GW|お盆|年末年始|祝日)[・、]?){1,4}も休まず営業!?/],
  ['takeaway', TAKEAWAY],
  ['pause', `${TAKEAWAY}(?:のみ| only)`],
  [
    'nonstop',
    /(?:通し(?:営業)?|(?:中休み|休憩)(?:なし|無し))(?<=[土日曜祝]は?.{2,5})(?=\)|$)/,
  ],
  ['filler', /通し(?:営業)?|(?:中休み|休憩)(?:なし|無し)/],
  ['particle', /は|の|on/],
  ['food', /お?料理|お?食事|フード|food|F(?=\s*[.:]?\s*(?:\d|L\.?O))\.?/],
  ['drink', /ドリンク|お?飲み?物|drinks?|D(?=\s*[.:]?\s*(?:\d|L\.?O))\.?/],
  [
    'filler',
    /[^\S\r\n]+|[:=[\]【】<>〈〉《》〔〕「」■□●○◆◇▼▽★☆◎"]|\.\.\.|です|と?なります|翌年|通常|at|the/,
  ],
];

const MEALS: [Meal, string][] = [
  ['breakfast', 'モーニング|ブレックファ[ー]?スト|朝食?|breakfast|morning'],
  ['lunch', 'ブ?ランチ|お?昼食?|lunch|brunch'],
  ['cafe', 'カフェ|ティー|喫茶|caf[eé]|tea'],
  ['dinner', 'ディナー?|夕食|夕方|夜|dinner|evening'],
  ['late', 'バー|深夜|bar|late[- ]night'],
];

export const KEY_WORDS = [
  ...KEYWORDS.map(([kind, pattern]) => word(pattern, { kind })),
  ...MEALS.map(([meal, names]) =>
    word(`(?:${names})(?:タイム|の部|\\s?time)?(?:営業(?:時間)?)?`, {
      kind: 'meal',
      meal,
    }),
  ),
];
