const en = {
  title: 'Saved',
  places_one: '{{count}} place',
  places_other: '{{count, number}} places',
  fromCenter: '{{places}} · distances from central {{city}}',
  empty: {
    title: 'Nothing saved yet',
    body: 'Tap the heart on a restaurant to save it.',
    action: 'Find a meal',
  },
  loading: 'Fetching your saved places…',
  delisted: 'No longer listed',
  save: 'Save',
  unsave: 'Unsave',
  saveNamed: 'Save {{name}}',
  unsaveNamed: 'Unsave {{name}}',
  remove: 'Remove',
  removed: 'Removed {{name}}',
  onlyHere: 'These places are saved on this phone only.',
  signIn: 'Sign in to sync',
};

const ja: typeof en = {
  title: '保存済み',
  places_one: '{{count}}軒',
  places_other: '{{count, number}}軒',
  fromCenter: '{{places}} · 距離は{{city}}の中心部から',
  empty: {
    title: '保存したお店はまだありません',
    body: 'お店のハートをタップすると保存できます。',
    action: 'お店を探す',
  },
  loading: '保存したお店を取得しています…',
  delisted: '掲載終了',
  save: '保存',
  unsave: '保存を解除',
  saveNamed: '{{name}}を保存',
  unsaveNamed: '{{name}}の保存を解除',
  remove: '削除',
  removed: '{{name}}を削除しました',
  onlyHere: 'これらのお店はこの端末にだけ保存されています。',
  signIn: 'サインインして同期',
};

export const savedStrings = { en, ja };
