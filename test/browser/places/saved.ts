import { everyDay, makeRestaurant } from '../../support/restaurants.ts';

export const TOTTORI = { lat: 35.494, lng: 134.2259 };

const inTottori = {
  cityId: 'tottori',
  sample: true,
  hours: everyDay('00:00', '00:00'),
} as const;

export const ramen = makeRestaurant({
  ...inTottori,
  id: 'saved-ramen',
  nameEn: 'Sakyu Ramen',
  nameJa: '砂丘ラーメン',
  category: 'ramen',
  priceYen: 690,
  lat: TOTTORI.lat + 0.002,
});

export const curry = makeRestaurant({
  ...inTottori,
  id: 'saved-curry',
  nameEn: 'Rakkyo Curry',
  nameJa: 'らっきょうカレー',
  category: 'curry',
  priceYen: 480,
  lat: TOTTORI.lat + 0.004,
});

export const sushi = makeRestaurant({
  ...inTottori,
  id: 'saved-sushi',
  nameEn: 'Shirousagi Sushi',
  nameJa: '白うさぎ寿司',
  category: 'sushi',
  priceYen: 950,
  lat: TOTTORI.lat + 0.006,
});

export default [ramen, curry, sushi];
