const en = { sort: 'Sort', nearest: 'Nearest', cheapest: 'Cheapest' };

const ja: typeof en = {
  sort: '並べ替え',
  nearest: '近い順',
  cheapest: '安い順',
};

export const listStrings = { en, ja };
