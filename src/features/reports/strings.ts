const en = {
  title: 'Report a change',
  question: 'What is wrong?',
  kind: {
    price: 'Price',
    hours: 'Hours',
    closed: 'Closed down',
    other: 'Other',
  },
  price: 'Price on the menu now (optional)',
  note: 'What did you see? (optional)',
  privacy:
    'Only the people who keep the prices read this. It carries no account and no position, and it is never published.',
  send: 'Send report',
  thanks: 'Thank you. We will check this place.',
  queued: 'Thank you. Your report will be sent when you are back online.',
};

const ja: typeof en = {
  title: '変更を報告',
  question: 'どこが違いますか？',
  kind: { price: '価格', hours: '営業時間', closed: '閉店', other: 'その他' },
  price: '現在のメニュー価格（任意）',
  note: '気づいたこと（任意）',
  privacy:
    '報告は価格を管理する担当者だけが読みます。アカウントや位置情報は含まれず、公開もされません。',
  send: '報告を送る',
  thanks: 'ありがとうございます。このお店を確認します。',
  queued: 'ありがとうございます。オンラインに戻ったら報告を送ります。',
};

export const reportsStrings = { en, ja };
