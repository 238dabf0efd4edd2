const en = {
  storageFailing:
    'Your last change could not be stored. Free some space before you close the app.',
};

const ja: typeof en = {
  storageFailing:
    '変更を保存できませんでした。アプリを閉じる前に空き容量を増やしてください。',
};

export const deviceStrings = { en, ja };
