import { privacyStrings } from './privacyStrings';

const en = {
  title: 'Settings',
  linkFailed: 'The link could not be opened.',
  offline: {
    section: 'Without a signal',
    title: 'Offline cities',
    none: 'Download a city to use it anywhere',
    summary_one: '{{count}} city · {{size}}',
    summary_other: '{{count}} cities · {{size}}',
  },
  preferences: 'Preferences',
  names: {
    title: 'Restaurant and city names',
    en: 'English first',
    ja: 'Japanese first',
  },
  // A language is named in itself, so that it can be found from the other.
  language: {
    title: 'App language',
    phone: 'Same as phone',
    en: 'English',
    ja: '日本語',
  },
  mapsApp: {
    title: 'Open directions in',
    apple: 'Apple Maps',
    google: 'Google Maps',
  },
  about: 'About',
  privacy: privacyStrings.en,
  sources: {
    title: 'Data sources',
    summary: 'Where prices and streets come from',
    lead: 'Prices and hours change. Confirm with the restaurant before you go.',
    prices: {
      title: 'Prices and hours',
      body: 'A price is the cheapest full meal on the menu, tax included, never an estimate. Each place shows the day it was checked. There are no reviews, rankings or ads.',
    },
    credits: {
      title: 'Restaurants and streets',
      none: 'Their sources are listed here once the cities have loaded.',
      link: 'About OpenStreetMap’s licence',
    },
    holidays: {
      title: 'Public holidays',
      body: 'Japan’s national holidays, from the holiday_jp project (MIT License).',
    },
    software: {
      title: 'Map, type and icons',
      body: 'The map is drawn with Mapbox. Maven Pro, Inter, Noto Sans and Noto Sans JP are used under the SIL Open Font License. Icons are from Lucide (ISC License).',
    },
  },
};

const ja: typeof en = {
  title: '設定',
  linkFailed: 'リンクを開けませんでした。',
  offline: {
    section: '電波がないときに',
    title: 'オフラインの都市',
    none: 'ダウンロードすればどこでも使えます',
    summary_one: '{{count}}都市 · {{size}}',
    summary_other: '{{count}}都市 · {{size}}',
  },
  preferences: '表示と動作',
  names: {
    title: 'お店と都市の名前',
    en: '英語を先に',
    ja: '日本語を先に',
  },
  language: {
    title: 'アプリの言語',
    phone: '端末と同じ',
    en: 'English',
    ja: '日本語',
  },
  mapsApp: {
    title: '経路を開くアプリ',
    apple: 'Appleマップ',
    google: 'Googleマップ',
  },
  about: 'このアプリについて',
  privacy: privacyStrings.ja,
  sources: {
    title: 'データの出典',
    summary: '価格と地図の提供元',
    lead: '価格や営業時間は変わることがあります。お出かけ前にお店にご確認ください。',
    prices: {
      title: '価格と営業時間',
      body: '価格はメニューでいちばん安い一食の税込価格で、推定値ではありません。確認した日付をお店ごとに表示します。口コミ、ランキング、広告はありません。',
    },
    credits: {
      title: 'お店と地図データ',
      none: '都市を読み込むと、ここに出典が表示されます。',
      link: 'OpenStreetMapのライセンスについて',
    },
    holidays: {
      title: '祝日',
      body: '国民の祝日はholiday_jpプロジェクトのデータです（MITライセンス）。',
    },
    software: {
      title: '地図の描画・書体・アイコン',
      body: '地図はMapboxで描画しています。Maven Pro、Inter、Noto Sans、Noto Sans JPはSIL Open Font Licenseに基づいて使用しています。アイコンはLucideです（ISCライセンス）。',
    },
  },
};

export const settingsStrings = { en, ja };
