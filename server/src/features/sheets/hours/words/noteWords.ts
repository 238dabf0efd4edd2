import type { Bilingual, Weekday } from '@cheap-eats/domain';
import { DAY_KANJI, DAY_NAMES } from '../days.ts';
import { word } from './tokens.ts';

const THERE_ARE = '(?:[がも]?(?:あり(?:ます)?|有り?|ございます))';
const ONLINE =
  '(?:公式)?(?:SNS|HP|サイト|ホームページ|インスタ(?:グラム)?|Instagram|Twitter|X)等?(?:を|で|にて)?';
const PLEASE_CHECK = `(?:詳[し細]く?は)?(?:${ONLINE}|要|事前に)[ごお]?(?:確認|参照|告知|知らせ|問い?合わ?せ)(?:ください|します)?`;
const BUILDING =
  '(?:(?:入居|商業|駅)?(?:施設|ビル)|百貨店|デパート|(?:イオン|ショッピング)?モール|イオン|ららぽーと|ルミネ|アトレ|パルコ|ショッピングセンター|館)の?';
const MAY_CHANGE = `(?:が|は|を)?(?:変更|変動|短縮|異な(?:る|ります)|変わ(?:る|ります)|前後する)(?:[にと]なる|する|の)?(?:場合|こと|可能性)?${THERE_ARE}?`;
const ASK_FIRST = '(?:ので、?ご来店前に店舗にご確認ください)?';

const note = (pattern: string, en: string, ja: string) =>
  word(pattern, { kind: 'note', note: { en, ja } });

export const closedOnNote = (day: Weekday): Bilingual => ({
  en: `Closed every ${DAY_NAMES[day]}.`,
  ja: `${DAY_KANJI[day]}曜定休です。`,
});

/** Remarks that no rule can hold. The app shows them beside the hours. */
export const NOTE_WORDS = [
  note(
    `(?:その他|他に?|ほか)?\\s*(?:不定休?|不定期(?:休|休み)?|臨時休業?)日?(?:の場合)?${THERE_ARE}?(?:[は。\\s]*${PLEASE_CHECK}|\\s*\\(${PLEASE_CHECK}\\))?(?:\\([月年]に?\\d(?:\\D\\d)?[回日](?:程度|ほど)?\\))?|(?:その他|他に?|ほか)月\\d回|irregular(?:ly| holidays| days| closures)?|occasional closures`,
    'Closed on irregular days.',
    '不定休があります。',
  ),
  note(
    `${BUILDING}(?:(?:営業時間|休[館業]日|定休日|営業日)?(?:に準(?:ずる|じる|じます|ず|拠)|に(?:よる|従う)|[とに]同じ)|休館日)|(?:same as|follows) (?:the )?(?:building|facility|mall)`,
    "Follows its building's opening days and hours.",
    '営業日・営業時間は施設に準じます。',
  ),
  note(
    '(?:ランチ|スープ|麺|そば|蕎麦|食材|材料|ネタ|商品)?[がは]?(?:売り?切れ?|完売|[無な]くなり|終わり|切れ)(?:次第|しだい|の場合は?|で|にて)?、?(?:(?:営業|早期)?終了|閉店|早(?:じまい|仕舞い))(?:あり)?|(?:or )?(?:until|closes when) sold out',
    'May sell out early.',
    '売り切れ次第終了します。',
  ),
  note(
    `(?:季節|天候|状況|日)により、?(?:営業時間)?${MAY_CHANGE}|営業時間(?:・定休日)?${MAY_CHANGE}${ASK_FIRST}|(?:頃|ごろ)(?:まで)?|(?:holiday )?hours (?:may|might) (?:vary|differ|change)`,
    'Hours may change.',
    '営業時間は変わることがあります。',
  ),
  note(
    `年末年始は?(?:(?:時短|短縮)営業${THERE_ARE}?|(?:営業)?時間${MAY_CHANGE})`,
    'Hours differ over New Year.',
    '年末年始は営業時間が変わります。',
  ),
  word(
    /年末・?年始|(?:over |for )?(?:the )?(?:year-end and )?new year(?:'?s)?(?: holidays?)?/,
    {
      kind: 'season',
      note: { en: 'Closed over New Year.', ja: '年末年始は休業します。' },
      surely: { from: '12-31', to: '01-01' },
    },
  ),
  word(/年始|お?正月/, {
    kind: 'season',
    note: { en: 'Closed at the start of the year.', ja: '年始は休業します。' },
    surely: { from: '01-01', to: '01-01' },
  }),
  word(/お?盆(?:期間)?|夏[季期](?:休暇)?|obon|summer holidays?/, {
    kind: 'season',
    note: { en: 'Closed for some days in summer.', ja: '夏季休業があります。' },
  }),
  word(/冬[季期]休暇|winter holidays?/, {
    kind: 'season',
    note: { en: 'Closed for some days in winter.', ja: '冬季休業があります。' },
  }),
  word(/GW|ゴールデンウ[ィイ]ーク|golden week/, {
    kind: 'season',
    note: {
      en: 'Closed in Golden Week.',
      ja: 'ゴールデンウィークは休業します。',
    },
  }),
];
