// These are promises about the code. Change them with it.
const en = {
  title: 'Privacy',
  lead: 'No ads, and no analytics of our own. Finding a meal needs no account.',
  position: {
    title: 'Your position stays on the phone',
    body: 'We use it only while the app is open, to measure distances, and never store or send it. Directions hand your maps app the destination only.',
  },
  browsing: {
    title: 'What our server sees',
    body: 'The cities that you open or download, and your IP address, as every server does. It never learns where in a city you look or what you search for. Its logs hold neither the city nor the address. To stop abuse, sign-in attempts and reports are counted under a scrambled form of your IP or email address, for about a day at most.',
  },
  account: {
    title: 'If you sign in',
    body: 'The server keeps your email address, your Apple or Google identifier if you use one, your meal log, your badges, and the places that you save or have removed. Deleting your account in Settings erases them all. Until you sign in, saved places stay on this phone.',
  },
  reports: {
    title: 'If you report a change',
    body: 'We keep the restaurant, what you told us and the day it arrived. A report is not tied to your account, and other users never see it.',
  },
  mapbox: {
    title: 'Mapbox counts its users',
    body: 'Mapbox’s software draws the map, with its telemetry turned off. It still tells Mapbox that the app is in use. That message shows your IP address and can hold a device identifier, your phone’s model and system, and whether location is allowed. The streets come from us, so Mapbox is never asked for them.',
    link: 'Mapbox’s privacy policy',
  },
};

const ja: typeof en = {
  title: 'プライバシー',
  lead: '広告も、独自のアクセス解析もありません。お店探しにアカウントは不要です。',
  position: {
    title: '現在地は端末の外に出ません',
    body: '現在地はアプリを開いている間だけ、距離の計算に使います。保存も送信もしません。経路案内で地図アプリに渡すのは目的地だけです。',
  },
  browsing: {
    title: 'サーバーに伝わること',
    body: '開いた都市やダウンロードした都市と、IPアドレスが伝わります。都市の中のどこを見たか、何を検索したかは伝わりません。ログには都市もIPアドレスも残しません。不正利用を防ぐため、サインインの試行と報告の回数を、ハッシュ化したIPアドレスまたはメールアドレスとともに最長で約1日保管します。',
  },
  account: {
    title: 'サインインした場合',
    body: 'メールアドレス、AppleまたはGoogleの識別子（利用した場合）、食事記録、バッジ、保存したお店と保存を解除したお店をサーバーに保管します。設定からアカウントを削除すると、すべて消去されます。サインインするまで、保存したお店はこの端末だけに残ります。',
  },
  reports: {
    title: '変更を報告した場合',
    body: 'お店、報告の内容、受け取った日付を保管します。報告はアカウントと結び付けず、ほかの利用者にも表示しません。',
  },
  mapbox: {
    title: 'Mapboxによる利用者数の集計',
    body: '地図の描画にはMapboxのソフトウェアを使い、テレメトリーは無効にしています。それでも、アプリが使われていることはMapboxに通知されます。この通知ではIPアドレスが伝わり、端末の識別子、機種、OS、位置情報の許可状況が含まれることがあります。地図データは当アプリが配信するため、Mapboxには要求しません。',
    link: 'Mapboxのプライバシーポリシー',
  },
};

export const privacyStrings = { en, ja };
