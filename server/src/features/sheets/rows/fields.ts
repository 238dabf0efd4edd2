/** Each field's other headings, as `foldHeading` spells them. */
const SYNONYMS = {
  id: '店舗id 店id 店舗コード 店舗番号 店番 管理番号 storeid shopid restaurantid branchid placeid storecode',
  nameJa:
    '店名 店舗名 名称 名前 店舗名称 屋号 お店 日本語名 店名日本語 店舗名日本語 name japanesename namejapanese namejp storename shopname restaurantname branchname restaurant shop store',
  nameEn:
    '英語名 英名 英字名 英語表記 英語店名 英文店名 店名英語 店舗名英語 名称英語 ローマ字 englishname nameenglish english romaji',
  nameKana:
    'かな カナ ふりがな フリガナ よみ ヨミ 読み 読み方 よみがな ヨミガナ 読み仮名 店名かな 店名カナ 店名ふりがな 店名フリガナ 店名よみ 店舗名かな 店舗名カナ 名称カナ kana reading furigana',
  chain:
    'チェーン チェーン名 チェーン店 ブランド ブランド名 系列 chainname brand',
  cityId:
    '市 市名 都市 都市名 市区町村 市区町村名 市町村 市町村名 city cityname',
  prefecture: '都道府県 都道府県名 県 県名 pref',
  addressText: '住所 所在地 店舗住所 address streetaddress',
  lat: '緯度 北緯 latitude',
  lng: '経度 東経 longitude lon long',
  position: '緯度経度 座標 coordinates latlng latlon latlong',
  category:
    'ジャンル カテゴリ カテゴリー 業態 業種 種類 種別 分類 料理ジャンル genre cuisine type kind',
  priceYen:
    '価格 値段 金額 料金 最安値 最低価格 税込 税込価格 税込み価格 価格税込 価格税込み 値段税込 金額税込 料金税込 price yen mealprice priceincltax pricetaxincluded',
  priceBeforeTax:
    '税抜 税別 税抜価格 税抜き価格 税別価格 本体価格 価格税抜 価格税抜き 価格税別 値段税抜 値段税別 金額税抜 金額税別 料金税抜 料金税別 priceexcltax pricetaxexcluded',
  tax: '税 税区分 消費税 消費税区分 税込税別 税込税抜',
  priceCheckedAt:
    '確認日 調査日 価格確認日 最終確認日 確認年月日 調査年月日 日付 date checked checkedat checkedon datechecked pricechecked pricedate lastchecked surveydate',
  priceCondition:
    '条件 価格条件 価格の条件 適用条件 提供条件 condition conditions',
  priceSource: '',
  dishJa:
    '料理 料理名 メニュー メニュー名 品名 商品 商品名 dish dishname menu item',
  dishEn:
    '英語料理名 料理英語名 料理名英語 英語メニュー 英語メニュー名 メニュー英語 メニュー名英語 商品名英語 englishdish dishenglish',
  hours: '営業時間 営業日時 openinghours businesshours openhours',
  closedDays:
    '定休日 定休 休業日 店休日 休み 休日 closed closedon closedday closingdays daysclosed regularholiday',
  hoursNoteJa: '',
  hoursNoteEn: '',
  updatedAt: '更新日 更新日時 最終更新日 updated lastupdated',
  sample: '',
  // Only JSON can hold these. Meal times are accepted, then derived afresh.
  mealTimes: '',
  holidayHours: '',
  holidayEveHours: '',
  closures: '',
  hoursNote: '',
};
export type Field = keyof typeof SYNONYMS;

const REMARK =
  /[([【](?:円|¥|yen|jpy|度|deg|degrees|10進|必須|任意|required|optional)[)\]】]/g;

/** Spells a heading or a keyword without its width, case, spaces and punctuation. */
export const foldHeading = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(REMARK, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Finds the key that a text names, given each key's space-separated synonyms. */
export function keywordFinder<Key extends string>(
  synonyms: Record<Key, string>,
) {
  const keys = new Map<string, Key>();
  for (const key in synonyms) {
    for (const word of `${key} ${synonyms[key]}`.trim().split(' ')) {
      keys.set(foldHeading(word), key);
    }
  }
  return (text: string) => keys.get(text) ?? keys.get(foldHeading(text));
}

export const findField = keywordFinder(SYNONYMS);
