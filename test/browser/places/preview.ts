import { makeRestaurant } from '../../support/restaurants.ts';

export const knownPlace = makeRestaurant({
  id: 'preview-known',
  cityId: 'naha',
  nameJa: '島風食堂',
  nameEn: 'Shimakaze Shokudo',
  sample: true,
});

export default [knownPlace];
