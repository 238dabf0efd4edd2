import { ONE_COIN_YEN } from '@cheap-eats/domain';
import type { Theme } from '@app/theme';
import type { MapLayer } from '@services/mapView';
import type { ShapeKind } from '../shapes';
import { isOneOf, type Expression } from './expressions';
import { PRICE_FONT } from './fonts';
import type { pillImages } from './pillImages';

/** Every map draws its user in this blue. */
const USER_BLUE = '#1A73E8';

interface PillLook {
  image: keyof typeof pillImages;
  size: number;
  price: string | Expression;
  mark: string;
  others: string;
}

const isKind = (...kinds: ShapeKind[]) => isOneOf('kind', kinds);

const pills = (kind: ShapeKind, look: PillLook): MapLayer => ({
  id: `${kind}-pills`,
  type: 'symbol',
  filter: isKind(kind),
  layout: {
    'icon-image': look.image,
    'icon-text-fit': 'width',
    // The grid has spaced the pins already, and none may go missing.
    'icon-allow-overlap': true,
    'text-allow-overlap': true,
    'text-font': [PRICE_FONT],
    'text-size': look.size,
    'text-letter-spacing': 0.03,
    // prettier-ignore
    'text-field': [
      'format',
      ['get', 'price'], { 'font-scale': 1 },
      ['get', 'mark'], { 'text-color': look.mark },
      ['get', 'others'], { 'font-scale': 0.8, 'text-color': look.others },
    ],
  },
  paint: { 'text-color': look.price },
});

export function shapeLayers({ scheme, colors }: Theme): MapLayer[] {
  const priceColor: Expression = [
    'case',
    ['<=', ['get', 'priceYen'], ONE_COIN_YEN],
    colors.positive,
    colors.primary,
  ];
  const dots = (
    id: string,
    filter: Expression,
    color: string | Expression,
  ): MapLayer => ({
    id,
    type: 'circle',
    filter,
    paint: {
      'circle-radius': 7,
      'circle-color': color,
      'circle-stroke-width': 2.5,
      'circle-stroke-color': colors.onPrimary,
    },
  });
  const halo = (kind: ShapeKind, color: string): MapLayer => ({
    id: `${kind}-halo`,
    type: 'circle',
    filter: isKind(kind),
    paint: {
      'circle-radius': 30,
      'circle-color': color,
      'circle-opacity': 0.16,
      'circle-stroke-width': 1,
      'circle-stroke-color': color,
      'circle-stroke-opacity': 0.35,
    },
  });

  return [
    halo('user', USER_BLUE),
    halo('origin', colors.primary),
    {
      id: 'guide',
      type: 'line',
      filter: isKind('guide'),
      layout: { 'line-cap': 'round' },
      paint: {
        'line-color': colors.primary,
        'line-width': 4.5,
        'line-dasharray': [0.01, 1.9],
      },
    },
    // Under the pills, so as to hide no price. The halo is taller than a pill.
    dots('user-dot', isKind('user'), USER_BLUE),
    // Hidden by the pills. Should glyphs or images fail, these still show and take taps.
    dots('pin-dots', isKind('pin', 'selected'), priceColor),
    pills('pin', {
      image: scheme,
      size: 14,
      price: priceColor,
      mark: colors.warning,
      others: colors.quietText,
    }),
    dots('origin-dot', isKind('origin'), colors.primaryFill),
    pills('selected', {
      image: 'selected',
      size: 17,
      price: colors.onPrimary,
      mark: colors.onPrimary,
      others: colors.onPrimary,
    }),
  ];
}
