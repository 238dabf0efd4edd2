import type { Language } from '@cheap-eats/domain';
import type { MapLayer } from '@services/mapView';
import {
  hasClass,
  MAIN_ROADS,
  ROADS,
  STREETS,
  type Expression,
} from './expressions';
import { LABEL_FONT } from './fonts';
import type { MapColors } from './mapColors';

// Some archives have only `name:latin`, and keep the Japanese name in it.
const names: Record<Language, Expression> = {
  en: ['coalesce', ['get', 'name:en'], ['get', 'name:latin'], ['get', 'name']],
  ja: ['coalesce', ['get', 'name'], ['get', 'name:latin']],
};

export function labelLayers(colors: MapColors, language: Language): MapLayer[] {
  const text = { 'text-field': names[language], 'text-font': [LABEL_FONT] };
  const alongLine = {
    ...text,
    'symbol-placement': 'line',
    'symbol-spacing': 400,
    'text-max-angle': 20,
    'text-size': 11,
  } as const;
  const paint = {
    'text-color': colors.label,
    'text-halo-color': colors.land,
    'text-halo-width': 1.2,
  };
  return [
    {
      id: 'waterway-names',
      type: 'symbol',
      'source-layer': 'waterway',
      minzoom: 14,
      filter: hasClass('river', 'canal'),
      layout: alongLine,
      paint: { ...paint, 'text-color': colors.waterLabel },
    },
    {
      id: 'neighbourhood-names',
      type: 'symbol',
      'source-layer': 'place',
      minzoom: 13,
      filter: hasClass('quarter', 'neighbourhood'),
      layout: { ...text, 'text-size': 11, 'text-padding': 22 },
      paint,
    },
    {
      id: 'street-names',
      type: 'symbol',
      'source-layer': 'transportation_name',
      minzoom: 15,
      filter: hasClass(...MAIN_ROADS, ...ROADS, ...STREETS),
      layout: alongLine,
      paint: { ...paint, 'text-halo-color': colors.street },
    },
    {
      id: 'town-names',
      type: 'symbol',
      'source-layer': 'place',
      maxzoom: 14,
      filter: hasClass('city', 'town', 'suburb'),
      layout: { ...text, 'text-size': 13, 'text-padding': 8 },
      paint,
    },
  ];
}
