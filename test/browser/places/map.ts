import { cityCenter, findCityFacts } from '@cheap-eats/domain';
import { everyDay, makeRestaurant } from '../../support/restaurants.ts';

const MATSUE = cityCenter(findCityFacts('matsue')!);

/** A point so many metres from the centre of Matsue. */
export const inMatsue = (north: number, east: number) => ({
  lat: Number((MATSUE.lat + north / 111_195).toFixed(6)),
  lng: Number((MATSUE.lng + east / 90_560).toFixed(6)),
});

const place = (id: string, facts: Parameters<typeof makeRestaurant>[0]) =>
  makeRestaurant({
    id: `map-${id}`,
    cityId: 'matsue',
    sample: true,
    hours: everyDay('00:00', '00:00'),
    ...facts,
  });

export default [
  place('udon', {
    ...inMatsue(100, 100),
    nameEn: 'Lakeside Udon',
    nameJa: '湖畔うどん',
    dishEn: 'Burdock udon',
    dishJa: 'ごぼう天うどん',
    category: 'udon_soba',
    priceYen: 480,
    priceCondition: { meals: ['lunch'] },
  }),
  place('curry', {
    ...inMatsue(-130, -100),
    nameEn: 'Moat Curry',
    priceYen: 900,
  }),
  place('pair-1', { ...inMatsue(2000, 0), priceYen: 390 }),
  place('pair-2', { ...inMatsue(2000, 45), priceYen: 650 }),
  ...[700, 550, 820].map((priceYen, floor) =>
    place(`floor-${floor + 1}`, {
      ...inMatsue(-2000, 0),
      nameEn: `Floor ${floor + 1} Diner`,
      priceYen,
    }),
  ),
];
