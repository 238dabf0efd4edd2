const NAME = '店名 店舗名 名称';
const PRICE = '価格 値段 お値段 金額 料金 最安値 最安価格 最低価格 price';

/** Each word with each qualifier, on either side: 税込価格 and 価格（税込）. */
const qualified = (words: string, qualifiers: string) =>
  words
    .split(' ')
    .flatMap(word =>
      qualifiers.split(' ').map(each => `${each}${word} ${word}${each}`),
    )
    .join(' ');

/** Each field's other headings, as `foldHeading` spells them. */
const SYNONYMS = {
  id: '店舗id 店id 店舗コード 店舗番号 店番 管理番号 storeid shopid restaurantid branchid placeid storecode',
  nameJa: `${NAME} ${qualified(NAME, '日本語')} 名前 店舗名称 屋号 お店 お店の名前 施設名 日本語名 name japanesename namejapanese namejp storename shopname restaurantname branchname restaurant shop store`,
  branch: '支店 支店名',
  nameEn: `${qualified(NAME, '英語 英文 英字')} 英語名 英名 英字名 英語表記 ローマ字 englishname nameenglish english romaji`,
  nameKana: `${qualified(NAME, 'かな カナ ふりがな フリガナ よみ')} かな カナ ふりがな フリガナ よみ ヨミ 読み 読み方 よみがな ヨミガナ 読み仮名 kana reading furigana`,
  chain:
    'チェーン チェーン名 チェーン店 ブランド ブランド名 系列 chainname brand',
  cityId:
    '市 市名 都市 都市名 市区町村 市区町村名 市町村 市町村名 city cityname',
  prefecture: '都道府県 都道府県名 県 県名 pref',
  addressText: '住所 所在地 店舗住所 address streetaddress',
  street: '番地 町名番地 番地以下',
  building: '建物 建物名 ビル名 方書',
  lat: '緯度 北緯 latitude',
  lng: '経度 東経 longitude lon long',
  position: '緯度経度 座標 位置情報 coordinates latlng latlon latlong',
  category:
    'ジャンル カテゴリ カテゴリー 業態 業種 種類 種別 分類 料理ジャンル genre cuisine type kind',
  priceYen: `${PRICE} ${qualified(PRICE, '税込 税込み incltax taxincluded')} 税込 yen mealprice`,
  priceBeforeTax: `${qualified(PRICE, '税抜 税抜き 税別 本体 excltax taxexcluded')} 税抜 税別`,
  tax: '税 税区分 消費税 消費税区分 税込税別 税込税抜',
  priceCheckedAt:
    '確認日 調査日 訪問日 価格確認日 最終確認日 確認年月日 調査年月日 日付 date checked checkedat checkedon datechecked pricechecked pricedate lastchecked surveydate',
  priceCondition:
    '条件 価格条件 価格の条件 適用条件 提供条件 condition conditions',
  priceSource: '',
  dishJa:
    '料理 料理名 メニュー メニュー名 品名 商品 商品名 dish dishname menu item',
  dishEn:
    '英語料理名 料理英語名 料理名英語 英語メニュー 英語メニュー名 メニュー英語 メニュー名英語 商品名英語 englishdish dishenglish',
  hours: '営業時間 営業日時 openinghours businesshours openhours',
  openDays: '営業日 営業曜日 利用可能曜日',
  opens:
    '開店 開店時間 開店時刻 開始時間 営業開始 営業開始時間 open opentime openingtime',
  closes:
    '閉店時間 閉店時刻 閉店 終了時間 営業終了 営業終了時間 close closetime closingtime',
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
  /(?<=[([【・、,])(?:円|¥|yen|jpy|度|deg|degrees|10進|世界測地系|wgs84|必須|任意|required|optional)(?=[)\]】・、,])/g;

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
