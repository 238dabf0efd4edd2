import { expect, it } from 'vitest';
import { DRAWN } from '../../server/src/features/publishing/trimTile.ts';
import { groundLayers } from '../../src/features/map/style/groundLayers.ts';
import { labelLayers } from '../../src/features/map/style/labelLayers.ts';

const style = [
  ...groundLayers({}),
  ...labelLayers({}, 'en'),
  ...labelLayers({}, 'ja'),
];

it("packs hold exactly the layers and properties that the app's style reads", () => {
  const gets = JSON.stringify(style).matchAll(/\["get","(.+?)"\]/g);
  expect(new Set(DRAWN.layers)).toEqual(
    new Set(style.map(layer => layer['source-layer'])),
  );
  expect(new Set(DRAWN.properties)).toEqual(
    new Set(Array.from(gets, match => match[1])),
  );
});

it('the style asks for no class that packs leave out', () => {
  const words = style.map(layer => layer.filter).flat(Infinity);
  expect(DRAWN.exceptClasses.filter(name => words.includes(name))).toEqual([]);
});
