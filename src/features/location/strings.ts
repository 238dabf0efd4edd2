const en = {
  denied:
    'Location is off for this app. Allow it to see what is near you; it never leaves your phone.',
  openSettings: 'Open settings',
  unavailable:
    'Your phone could not find you. Check that location is on, or try outdoors.',
};

const ja: typeof en = {
  denied:
    '位置情報が許可されていません。許可すると近くのお店がわかります。位置情報は端末の外に出ません。',
  openSettings: '設定を開く',
  unavailable:
    '現在地を取得できませんでした。位置情報がオンか確認するか、屋外でお試しください。',
};

export const locationStrings = { en, ja };
