const en = {
  label: 'Map of cheap meals. The List tab has the same places.',
  locate: 'Locate me',
  outsideCities:
    'You are outside the cities on this map, so it stays on {{city}}.',
  switchCity: 'Switch to {{city}}',
  showNearest: 'Show nearest match',
  preview: {
    label: 'Selected place',
    close: 'Close preview',
    building: '{{places}} places in this building',
  },
  bearing: {
    position: '{{distance}} {{direction}} of you',
    chosen: '{{distance}} {{direction}} of your chosen point',
  },
  direction: {
    n: 'north',
    ne: 'north-east',
    e: 'east',
    se: 'south-east',
    s: 'south',
    sw: 'south-west',
    w: 'west',
    nw: 'north-west',
  },
  welcome: {
    title: 'Every pin is a full meal',
    pins: 'Menu prices, up to ¥1,000. Green is ¥500 or less, and * has a condition.',
    privacy: 'Your location stays on this phone.',
    dismiss: 'Got it',
  },
  noMap: {
    title: 'This build has no map',
    body: 'It was made without a Mapbox token. Every meal, with directions, is still in the list.',
    openList: 'Open the list',
  },
};

const ja: typeof en = {
  label: '安く食べられるお店の地図。同じお店をリストタブでも見られます。',
  locate: '現在地へ移動',
  outsideCities: '現在地は対応エリア外のため、{{city}}の地図を表示しています。',
  switchCity: '{{city}}に切り替える',
  showNearest: '最寄りのお店へ',
  preview: {
    label: '選択中のお店',
    close: 'プレビューを閉じる',
    building: 'この建物に{{places}}軒',
  },
  bearing: {
    position: '現在地から{{direction}}へ{{distance}}',
    chosen: '選んだ地点から{{direction}}へ{{distance}}',
  },
  direction: {
    n: '北',
    ne: '北東',
    e: '東',
    se: '南東',
    s: '南',
    sw: '南西',
    w: '西',
    nw: '北西',
  },
  welcome: {
    title: 'ピンは一食の値段です',
    pins: 'すべて1,000円以下のメニュー価格。緑は500円以下、*は条件つきです。',
    privacy: '位置情報は端末の外に出ません。',
    dismiss: 'はじめる',
  },
  noMap: {
    title: 'このビルドでは地図を使えません',
    body: 'Mapboxのトークンが設定されていません。お店と道案内はリストから利用できます。',
    openList: 'リストを開く',
  },
};

export const mapStrings = { en, ja };
