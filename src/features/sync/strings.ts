const en = {
  refresh: 'Sync now',
  signInAgain: 'Sign in again',
  status: {
    synced: 'Everything is synced',
    syncing: 'Syncing…',
    offline: 'Offline. Showing what is on this phone.',
    offlineWaiting_one:
      'Offline. {{count}} change will sync when you reconnect.',
    offlineWaiting_other:
      'Offline. {{count}} changes will sync when you reconnect.',
    retrying: 'Can’t reach the server. Showing what is on this phone.',
    retryingWaiting_one:
      'Can’t reach the server. {{count}} change is waiting on this phone.',
    retryingWaiting_other:
      'Can’t reach the server. {{count}} changes are waiting on this phone.',
    ended: 'Your session has ended, so sync is paused.',
    endedWaiting_one:
      'Your session has ended. {{count}} change is waiting on this phone.',
    endedWaiting_other:
      'Your session has ended. {{count}} changes are waiting on this phone.',
    refused_one:
      '{{count}} change was not accepted, and is only on this phone.',
    refused_other:
      '{{count}} changes were not accepted, and are only on this phone.',
  },
  account: {
    title: 'Account',
    invitation: 'Keep your places on every phone',
    invitationBody:
      'Sign in to sync saved places, log meals and earn badges. Everything else works without an account.',
    signIn: 'Sign in',
    noEmail: 'Your account',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: 'Your saved places and meals leave this phone and stay in your account. Offline cities stay here.',
    unsent_one:
      '{{count}} change has not reached your account and will be lost. To keep it, cancel and sync first.',
    unsent_other:
      '{{count}} changes have not reached your account and will be lost. To keep them, cancel and sync first.',
    anyway: 'Sign out anyway',
    done: 'Signed out',
  },
  deleteAccount: {
    action: 'Delete account and data',
    title: 'Delete your account?',
    body: 'Your saved places, meals, streak and badges are erased from the server and from this phone. This cannot be undone.',
    confirm: 'Delete account',
    done: 'Your account has been deleted',
  },
};

const ja: typeof en = {
  refresh: '今すぐ同期',
  signInAgain: '再度サインイン',
  status: {
    synced: 'すべて同期済みです',
    syncing: '同期中…',
    offline: 'オフラインです。この端末のデータを表示しています。',
    offlineWaiting_one:
      'オフラインです。{{count}}件の変更は接続後に同期されます。',
    offlineWaiting_other:
      'オフラインです。{{count}}件の変更は接続後に同期されます。',
    retrying: 'サーバーに接続できません。この端末のデータを表示しています。',
    retryingWaiting_one:
      'サーバーに接続できません。{{count}}件の変更が同期待ちです。',
    retryingWaiting_other:
      'サーバーに接続できません。{{count}}件の変更が同期待ちです。',
    ended: 'セッションが終了したため、同期を停止しています。',
    endedWaiting_one:
      'セッションが終了しました。{{count}}件の変更が同期待ちです。',
    endedWaiting_other:
      'セッションが終了しました。{{count}}件の変更が同期待ちです。',
    refused_one:
      '{{count}}件の変更は受け付けられず、この端末にだけ残っています。',
    refused_other:
      '{{count}}件の変更は受け付けられず、この端末にだけ残っています。',
  },
  account: {
    title: 'アカウント',
    invitation: '保存したお店を、どの端末でも',
    invitationBody:
      'サインインすると、保存したお店の同期、食事の記録、バッジの獲得ができます。そのほかの機能はアカウントなしで使えます。',
    signIn: 'サインイン',
    noEmail: 'あなたのアカウント',
  },
  signOut: {
    action: 'サインアウト',
    title: 'サインアウトしますか？',
    body: '保存したお店と食事記録はこの端末から消え、アカウントに残ります。オフラインの都市はそのまま使えます。',
    unsent_one:
      '未同期の変更が{{count}}件あり、サインアウトすると失われます。残すには、キャンセルして先に同期してください。',
    unsent_other:
      '未同期の変更が{{count}}件あり、サインアウトすると失われます。残すには、キャンセルして先に同期してください。',
    anyway: '破棄してサインアウト',
    done: 'サインアウトしました',
  },
  deleteAccount: {
    action: 'アカウントとデータを削除',
    title: 'アカウントを削除しますか？',
    body: '保存したお店、食事記録、連続記録、バッジがサーバーとこの端末から消去されます。元に戻すことはできません。',
    confirm: 'アカウントを削除',
    done: 'アカウントを削除しました',
  },
};

export const syncStrings = { en, ja };
