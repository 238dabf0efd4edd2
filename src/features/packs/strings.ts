const en = {
  title: 'Offline cities',
  search: 'Search cities',
  currentCity: 'On the map now',
  onThisPhone: 'On this phone · {{size}}',
  intro: {
    title: 'Eat well with no signal',
    body: 'Download a city on Wi-Fi, and its map, prices and hours stay on this phone.',
  },
  cacheNote:
    'Maps of the cities you viewed last take another {{size}}. Your phone clears them when it needs the room.',
  offlineNote: 'You are offline. Downloads start when you reconnect.',
  noMatch: {
    title: 'No city by that name',
    body: 'Try its name in English, kanji or kana.',
  },
  listLoading: 'Loading cities',
  listOffline: {
    title: 'You are offline',
    body: 'Connect to see the cities that you can download.',
  },
  listFailed: {
    title: 'The cities did not load',
    body: 'Check your connection and try again.',
  },
  status: {
    available_one: '{{size}} · {{places}} place',
    available_other: '{{size}} · {{places}} places',
    unpublished: 'No places yet',
    queued: '{{size}} · waiting',
    waitingForWifi: '{{size}} · waiting for Wi-Fi',
    downloading: '{{received}} of {{size}}',
    ready: '{{size}} · downloaded {{date}}',
    newerPrices: 'Newer prices available',
    stillWorks: 'The copy from {{date}} still works',
  },
  progress: 'Downloading {{city}}',
  actions: {
    download: 'Download',
    cancel: 'Cancel',
    retry: 'Retry',
    update: 'Update',
    delete: 'Delete',
    useMobileData: 'Use mobile data',
  },
  actionOn: '{{action}} {{city}}',
  confirmDelete: {
    title: 'Delete {{city}}?',
    body: 'You will need a connection to open it again. Your saved places stay.',
  },
  faults: {
    connection: 'No connection. The download resumes when it is back.',
    stalled: 'The download stalled. The connection may be too slow.',
    cutShort: 'Only part of the download arrived.',
    intercepted:
      'The network sent something else. This Wi-Fi may need you to sign in.',
    server: 'The server could not send this city just now.',
    damaged: 'The download arrived damaged, so it was discarded.',
    noSpace: 'Not enough space. Free {{size}} and retry.',
    storage: 'The phone could not store the download.',
    newerFormat: 'Update the app to get the latest version of this city.',
    interrupted: 'The app closed before the download finished.',
    lost: 'Its files are no longer on this phone.',
  },
  badge: {
    downloading: 'Downloading',
    ready: 'Downloaded',
    outdated: 'Update available',
    failed: 'Download failed',
  },
  banner: {
    mobileData: 'The street map of {{city}} is {{size}}.',
    streetsFailed: 'The street map did not load. {{reason}}',
    outdated: '{{city}} has newer prices ({{size}}).',
    oldPrices:
      'These prices are from an older copy. The latest have not loaded yet.',
    updating: 'Updating {{city}}…',
    updateFailed: 'The update failed. {{reason}}',
  },
};

const ja: typeof en = {
  title: 'オフラインの都市',
  search: '都市を検索',
  currentCity: '表示中の都市',
  onThisPhone: 'この端末に保存済み · {{size}}',
  intro: {
    title: '電波がなくても探せます',
    body: 'Wi-Fiで都市をダウンロードすると、地図・価格・営業時間がこの端末に保存されます。',
  },
  cacheNote:
    'このほか、最近見た都市の地図が{{size}}あります。空き容量が減ると端末が自動で削除します。',
  offlineNote: 'オフラインです。接続が戻るとダウンロードを開始します。',
  noMatch: {
    title: '該当する都市がありません',
    body: '漢字、かな、ローマ字で検索できます。',
  },
  listLoading: '都市を読み込み中',
  listOffline: {
    title: 'オフラインです',
    body: '接続すると、ダウンロードできる都市が表示されます。',
  },
  listFailed: {
    title: '都市を読み込めませんでした',
    body: '接続を確認して、もう一度お試しください。',
  },
  status: {
    available_one: '{{size}} · {{places}}軒',
    available_other: '{{size}} · {{places}}軒',
    unpublished: 'まだお店がありません',
    queued: '{{size}} · 待機中',
    waitingForWifi: '{{size}} · Wi-Fi接続待ち',
    downloading: '{{received}} / {{size}}',
    ready: '{{size}} · {{date}}に保存',
    newerPrices: '新しい価格があります',
    stillWorks: '{{date}}のデータは引き続き使えます',
  },
  progress: '{{city}}をダウンロード中',
  actions: {
    download: 'ダウンロード',
    cancel: 'キャンセル',
    retry: '再試行',
    update: '更新',
    delete: '削除',
    useMobileData: 'モバイル通信で取得',
  },
  actionOn: '{{city}}を{{action}}',
  confirmDelete: {
    title: '{{city}}を削除しますか？',
    body: '次に開くときは通信が必要になります。保存したお店は残ります。',
  },
  faults: {
    connection: '接続がありません。接続が戻ると再開します。',
    stalled: 'ダウンロードが止まりました。通信が遅い可能性があります。',
    cutShort: 'データの一部しか届きませんでした。',
    intercepted:
      '別のデータが届きました。このWi-Fiはログインが必要かもしれません。',
    server: 'サーバーからこの都市を取得できませんでした。',
    damaged: '届いたデータが壊れていたため、破棄しました。',
    noSpace: '空き容量が足りません。{{size}}空けて再試行してください。',
    storage: 'データを端末に保存できませんでした。',
    newerFormat: '最新のデータを使うには、アプリを更新してください。',
    interrupted: 'ダウンロードの途中でアプリが終了しました。',
    lost: 'データがこの端末に見つかりません。',
  },
  badge: {
    downloading: 'ダウンロード中',
    ready: 'ダウンロード済み',
    outdated: '更新あり',
    failed: 'ダウンロード失敗',
  },
  banner: {
    mobileData: '{{city}}の地図は{{size}}あります。',
    streetsFailed: '地図を読み込めませんでした。{{reason}}',
    outdated: '{{city}}に新しい価格があります（{{size}}）。',
    oldPrices: '最新の価格を読み込めていないため、以前の価格を表示しています。',
    updating: '{{city}}を更新中…',
    updateFailed: '更新できませんでした。{{reason}}',
  },
};

export const packsStrings = { en, ja };
