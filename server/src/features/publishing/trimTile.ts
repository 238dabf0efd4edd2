import { PbfReader, PbfWriter } from 'pbf';

const TILE_LAYER = 3;
const LAYER_NAME = 1;

export const DRAWN_LAYERS = [
  'water',
  'waterway',
  'park',
  'landcover',
  'landuse',
  'transportation',
  'transportation_name',
  'water_name',
  'place',
];

function nameOf(layer: Uint8Array): string {
  const reader = new PbfReader(layer);
  for (let field = reader.nextField(); field; field = reader.nextField()) {
    if (field === LAYER_NAME) {
      return reader.readString();
    }
  }
  return '';
}

export function trimTile(tile: Uint8Array): Uint8Array {
  return new PbfReader(tile)
    .readFields((field, writer, reader) => {
      if (field === TILE_LAYER) {
        const layer = reader.readBytes();
        if (DRAWN_LAYERS.includes(nameOf(layer))) {
          writer.writeBytesField(TILE_LAYER, layer);
        }
      }
    }, new PbfWriter())
    .finish();
}
