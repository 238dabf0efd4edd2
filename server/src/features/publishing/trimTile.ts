import {
  readLayers,
  textOf,
  writeLayers,
  type Feature,
  type Layer,
} from './vectorTile.ts';

/** All that the app's map style reads. */
export const DRAWN = {
  layers: [
    'water',
    'waterway',
    'landcover',
    'landuse',
    'transportation',
    'transportation_name',
    'place',
  ],
  properties: ['class', 'brunnel', 'name', 'name:en', 'name:latin'],
  exceptClasses: ['path', 'track', 'service', 'ferry', 'pier', 'platform'],
  sideStreets: { classes: ['minor', 'pedestrian'], fromZoom: 12 },
  streetNamesFromZoom: 14,
};

const isLayerDrawn = ({ name }: Layer, zoom: number) =>
  DRAWN.layers.includes(name) &&
  (name !== 'transportation_name' || zoom >= DRAWN.streetNamesFromZoom);

function withoutClasses(layer: Layer, classes: string[]): Layer {
  const classKey = layer.keys.indexOf('class');
  const isUnwanted = layer.values.map(value => classes.includes(textOf(value)));
  const isWanted = ({ tags }: Feature) =>
    !tags.some(
      (value, at) =>
        at % 2 === 1 && tags[at - 1] === classKey && isUnwanted[value],
    );
  return { ...layer, features: layer.features.filter(isWanted) };
}

function withOnlyKeys(layer: Layer, keys: string[]): Layer {
  const newKeys = layer.keys.map(key => keys.indexOf(key));
  const newValues = new Map<Uint8Array, number>();
  const features = layer.features.map(({ tags, type, geometry }) => {
    const kept: number[] = [];
    for (let at = 0; at + 1 < tags.length; at += 2) {
      const key = newKeys[tags[at]!] ?? -1;
      const value = layer.values[tags[at + 1]!];
      if (key >= 0 && value) {
        const position = newValues.get(value) ?? newValues.size;
        newValues.set(value, position);
        kept.push(key, position);
      }
    }
    return { tags: kept, type, geometry };
  });
  return { ...layer, keys, values: [...newValues.keys()], features };
}

/** Drops the layers, features and properties that are not drawn at this zoom. */
export function trimTile(tile: Uint8Array, zoom: number): Uint8Array {
  const { exceptClasses, sideStreets, properties } = DRAWN;
  const tooSmall = zoom < sideStreets.fromZoom ? sideStreets.classes : [];
  return writeLayers(
    readLayers(tile)
      .filter(layer => isLayerDrawn(layer, zoom))
      .map(layer => withoutClasses(layer, [...exceptClasses, ...tooSmall]))
      .map(layer => withOnlyKeys(layer, properties)),
  );
}
