import type { Restaurant } from '@cheap-eats/domain';
import {
  everyDay,
  makeCity,
  makeRestaurant,
} from '../../support/restaurants.ts';

const { centerLat, centerLng } = makeCity('kanazawa');
const METERS_PER_DEGREE = 111_195;

export const KANAZAWA = { lat: centerLat, lng: centerLng };

const north = (meters: number, place: Partial<Restaurant>) =>
  makeRestaurant({
    cityId: 'kanazawa',
    sample: true,
    lat: Number((centerLat + meters / METERS_PER_DEGREE).toFixed(6)),
    ...place,
  });

export const diner = north(240, {
  id: 'browse-diner',
  nameEn: 'Day Diner',
  nameJa: '昼の食堂',
  nameKana: 'ひるのしょくどう',
  dishEn: 'Grilled mackerel set',
  dishJa: '鯖の塩焼き定食',
  priceYen: 780,
  addressText: '金沢市本町1-2-3',
  hours: everyDay('11:00', '22:00'),
});

export const nightRamen = north(620, {
  id: 'browse-ramen',
  nameEn: 'Night Ramen',
  nameJa: '夜鳴きラーメン',
  category: 'ramen',
  priceYen: 650,
  priceCheckedAt: '2026-03-01',
  hours: everyDay('18:00', '02:00'),
});

export const lunchCurry = north(1240, {
  id: 'browse-curry',
  nameEn: 'Lunch Curry',
  nameJa: '𠮷田カレー',
  category: 'curry',
  priceYen: 480,
  priceCondition: { meals: ['lunch'], days: [1, 2, 3, 4, 5] },
  hours: everyDay('11:00', '21:00'),
});

export const farUdon = north(2100, {
  id: 'browse-udon',
  nameEn: 'Far Udon',
  nameJa: '遠州うどん',
  category: 'udon_soba',
  priceYen: 390,
  hours: everyDay('10:00', '00:00', '23:45'),
});

export const quietCafe = north(-900, {
  id: 'browse-cafe',
  nameEn: 'Quiet Cafe',
  nameJa: '喫茶しずか',
  category: 'cafe',
  priceYen: 650,
  hours: [],
});

export default [diner, nightRamen, lunchCurry, farUdon, quietCafe];
