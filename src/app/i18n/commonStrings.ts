const en = {
  appName: 'Cheap Eats Map',
  tagline: 'A full meal in Japan for ¥1,000 or less',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  dismiss: 'Dismiss',
  retry: 'Retry',
  undo: 'Undo',
  tabs: {
    Map: 'Map',
    List: 'List',
    Saved: 'Saved',
    Meals: 'Meals',
    Settings: 'Settings',
  },
  crash: {
    title: 'Something went wrong',
    body: 'Your saved places, meals and offline cities are safe.',
    restart: 'Back to the map',
  },
};

const ja: typeof en = {
  appName: 'Cheap Eats Map',
  tagline: '1,000円以下で、しっかり一食',
  back: '戻る',
  cancel: 'キャンセル',
  clearSearch: '検索をクリア',
  close: '閉じる',
  dismiss: '非表示にする',
  retry: '再試行',
  undo: '元に戻す',
  tabs: {
    Map: '地図',
    List: 'リスト',
    Saved: '保存済み',
    Meals: '食事記録',
    Settings: '設定',
  },
  crash: {
    title: '問題が発生しました',
    body: '保存したお店、食事記録、オフラインの都市は失われていません。',
    restart: '地図に戻る',
  },
};

export const commonStrings = { en, ja };
