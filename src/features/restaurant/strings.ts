const en = {
  directions: 'Directions',
  directionsFailed: 'No maps app could open the route. Try “Show on map”.',
  logMeal: 'Log meal',
  share: 'Share',
  shareFailed: 'This place could not be shared.',
  showOnMap: 'Show on map',
  showLarge: 'Show large',
  report: 'Report a wrong price, hours or closure',
  confirm:
    'Prices and hours change. Confirm with the restaurant before you go.',
  from: {
    position: '{{distance}}',
    center: '{{distance}} from the centre',
    chosen: '{{distance}} from your point',
  },
  price: {
    anyDish: 'Cheapest full meal',
    checked: 'Menu price, checked {{date}}',
    old: 'This price is old and may have changed.',
  },
  hours: {
    lastOrder: '{{state}} · last order {{time}}',
    today: '{{weekday}} · today',
    closed: 'Closed',
    allDay: '24 hours',
    holidays: 'Holidays',
    holidayEves: 'Before a holiday',
  },
  closure: {
    date: 'Closed {{from}}',
    dates: 'Closed {{from}} to {{to}}',
    weekday: 'Closed every {{weekday}}',
    nthWeekday: 'Closed on the {{nth}} {{weekday}} of the month',
    nth: {
      n1: '1st',
      n2: '2nd',
      n3: '3rd',
      n4: '4th',
      n5: '5th',
      last: 'last',
    },
    onHoliday: {
      open: '{{closure}}, unless it is a holiday',
      nextDay: '{{closure}}; if it is a holiday, the next day instead',
      nextWorkday:
        '{{closure}}; if it is a holiday, the next working day instead',
    },
  },
  missing: {
    outdated: 'Update this city to see this place',
    delisted: 'No longer listed',
    delistedBody: 'This place has closed, or no longer has a meal for ¥1,000.',
  },
  card: {
    title: 'Show this card',
    askWay: 'Excuse me, where is this restaurant?',
    order: 'This one, please. (Or find it on the ticket machine.)',
  },
};

const ja: typeof en = {
  directions: '道順',
  directionsFailed:
    '地図アプリを開けませんでした。「地図で見る」をお試しください。',
  logMeal: '食事を記録',
  share: '共有',
  shareFailed: 'このお店を共有できませんでした。',
  showOnMap: '地図で見る',
  showLarge: '大きく表示',
  report: '価格・営業時間の誤りや閉店を報告',
  confirm:
    '価格や営業時間は変わることがあります。行く前にお店にご確認ください。',
  from: {
    position: '{{distance}}',
    center: '中心部から{{distance}}',
    chosen: '選んだ地点から{{distance}}',
  },
  price: {
    anyDish: 'いちばん安い食事',
    checked: 'メニュー価格（{{date}}確認）',
    old: '古い価格のため、変わっている可能性があります。',
  },
  hours: {
    lastOrder: '{{state}} · ラストオーダー{{time}}',
    today: '{{weekday}} · 今日',
    closed: '休み',
    allDay: '24時間',
    holidays: '祝日',
    holidayEves: '祝前日',
  },
  closure: {
    date: '{{from}}は休み',
    dates: '{{from}}〜{{to}}は休み',
    weekday: '毎週{{weekday}}は休み',
    nthWeekday: '毎月{{nth}}{{weekday}}は休み',
    nth: {
      n1: '第1',
      n2: '第2',
      n3: '第3',
      n4: '第4',
      n5: '第5',
      last: '最終',
    },
    onHoliday: {
      open: '{{closure}}（祝日の場合は営業）',
      nextDay: '{{closure}}（祝日の場合は翌日）',
      nextWorkday: '{{closure}}（祝日の場合は翌平日）',
    },
  },
  missing: {
    outdated: 'このお店を見るには都市を更新してください',
    delisted: '掲載終了',
    delistedBody: '閉店したか、1,000円以下の食事がなくなりました。',
  },
  card: {
    title: 'この画面を見せる',
    askWay: 'すみません、\nこのお店はどこですか？',
    order: 'これをお願いします。',
  },
};

export const restaurantStrings = { en, ja };
