import { existsSync, readdirSync } from 'node:fs';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { themes } from '@app/theme';
import { baseStyle } from '@services/mapView';
import { pinShape } from '../shapes';
import { describeMap } from './describeMap';
import { LABEL_FONT, PRICE_FONT } from './fonts';

it.each([
  ['light', 'en'],
  ['dark', 'ja'],
])('is a valid style in %s and %s', (scheme, language) => {
  const { background, streets, shapes, images } = describeMap(
    themes[scheme],
    language,
  );
  const base = baseStyle('asset://glyphs', background);
  const style = {
    ...base,
    sources: {
      streets: { type: 'vector', tiles: ['file:///pack/{z}/{x}/{y}.pbf'] },
      shapes: {
        type: 'geojson',
        data: { type: 'FeatureCollection', features: [] },
      },
    },
    layers: [
      ...base.layers,
      ...streets.map(layer => ({ ...layer, source: 'streets' })),
      ...shapes.map(layer => ({ ...layer, source: 'shapes' })),
    ],
  };
  const usedImages = shapes.flatMap(
    layer => layer.layout?.['icon-image'] ?? [],
  );

  expect(validateStyleMin(style)).toEqual([]);
  expect(usedImages).toEqual([scheme, 'selected']);
  expect(Object.keys(images)).toEqual(expect.arrayContaining(usedImages));
});

it('ships every glyph range that a label or a price can ask for', () => {
  const pin = {
    lat: 35,
    lng: 139,
    priceYen: 1000,
    hasCondition: true,
    count: 5,
  };
  const { price, mark, others } = pinShape('pin', 'a', pin).properties;

  expect(price + mark + others).toBe('\u00a51,000* +4');
  expect(existsSync(`assets/glyphs/${PRICE_FONT}/0-255.pbf`)).toBe(true);
  expect(readdirSync(`assets/glyphs/${LABEL_FONT}`)).toHaveLength(256);
});
