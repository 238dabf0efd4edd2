import { PbfReader, PbfWriter } from 'pbf';

// The Mapbox Vector Tile format, read only as far as filtering needs: geometry
// and values stay as bytes, and so are copied exactly.

const TILE = { layer: 3 };
const LAYER = { name: 1, feature: 2, key: 3, value: 4, extent: 5, version: 15 };
const FEATURE = { tags: 2, type: 3, geometry: 4 };
const VALUE = { text: 1 };

export interface Feature {
  /** Pairs of positions in the layer's keys and values. */
  tags: number[];
  type: number;
  geometry: Uint8Array;
}

export interface Layer {
  name: string;
  version: number;
  extent: number;
  keys: string[];
  values: Uint8Array[];
  features: Feature[];
}

const NO_GEOMETRY = new Uint8Array();

function readFeatureField(field: number, feature: Feature, reader: PbfReader) {
  if (field === FEATURE.tags) {
    reader.readPackedVarint(feature.tags);
  } else if (field === FEATURE.type) {
    feature.type = reader.readVarint();
  } else if (field === FEATURE.geometry) {
    feature.geometry = reader.readBytes();
  }
}

function readLayerField(field: number, layer: Layer, reader: PbfReader) {
  if (field === LAYER.feature) {
    const blank = { tags: [], type: 0, geometry: NO_GEOMETRY };
    layer.features.push(reader.readMessage(readFeatureField, blank));
  } else if (field === LAYER.value) {
    layer.values.push(reader.readBytes());
  } else if (field === LAYER.key) {
    layer.keys.push(reader.readString());
  } else if (field === LAYER.name) {
    layer.name = reader.readString();
  } else if (field === LAYER.extent) {
    layer.extent = reader.readVarint();
  } else if (field === LAYER.version) {
    layer.version = reader.readVarint();
  }
}

export const readLayers = (tile: Uint8Array) =>
  new PbfReader(tile).readFields<Layer[]>((field, layers, reader) => {
    if (field === TILE.layer) {
      const blank = {
        name: '',
        version: 1,
        extent: 4096,
        keys: [],
        values: [],
        features: [],
      };
      layers.push(reader.readMessage(readLayerField, blank));
    }
  }, []);

/** Empty for a number or a boolean. */
export function textOf(value: Uint8Array): string {
  const reader = new PbfReader(value);
  return reader.nextField() === VALUE.text ? reader.readString() : '';
}

function writeFeature(feature: Feature, writer: PbfWriter) {
  writer.writePackedVarint(FEATURE.tags, feature.tags);
  writer.writeVarintField(FEATURE.type, feature.type);
  writer.writeBytesField(FEATURE.geometry, feature.geometry);
}

function writeLayer(layer: Layer, writer: PbfWriter) {
  writer.writeVarintField(LAYER.version, layer.version);
  writer.writeStringField(LAYER.name, layer.name);
  writer.writeVarintField(LAYER.extent, layer.extent);
  layer.keys.forEach(key => writer.writeStringField(LAYER.key, key));
  layer.values.forEach(value => writer.writeBytesField(LAYER.value, value));
  for (const feature of layer.features) {
    writer.writeMessage(LAYER.feature, writeFeature, feature);
  }
}

export function writeLayers(layers: Layer[]): Uint8Array {
  const writer = new PbfWriter();
  layers.forEach(layer => writer.writeMessage(TILE.layer, writeLayer, layer));
  return writer.finish();
}
