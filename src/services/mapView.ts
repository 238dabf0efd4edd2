import type { LatLng } from '@cheap-eats/domain';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { ImageSourcePropType } from 'react-native';

/** A style layer. The renderer fills in its source. */
export type MapLayer =
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** An image that widens to fit its text. Lengths are in points. */
export interface MapImage {
  source: ImageSourcePropType;
  pixelRatio: number;
  stretchX: [from: number, to: number];
  content: [left: number, top: number, right: number, bottom: number];
}

/** From the bottom up: background, streets, shapes. */
export interface MapStyle {
  background: string;
  streets: MapLayer[];
  shapes: MapLayer[];
  images: Record<string, MapImage>;
}

export interface MapTiles {
  /** Changes whenever the template does. */
  key: string;
  template: string;
  minZoom: number;
  maxZoom: number;
  credit: string;
}

/** North is always up. */
export interface Camera {
  center: LatLng;
  zoom: number;
}

export interface CameraTarget extends Camera {
  /** 0 jumps. */
  durationMs: number;
}

export interface MapViewProps {
  accessibilityLabel: string;
  mapStyle: MapStyle;
  /** Without tiles, pins stand on the plain background. */
  tiles: MapTiles | null;
  /** Pins and overlays. Only a pin has a `placeId` property. */
  shapes: FeatureCollection;
  /** The map moves once for each new object. */
  target: CameraTarget;
  /** False while another screen covers the map. */
  focused: boolean;
  /** How much of the foot is covered. The renderer's logo stays above it. */
  bottomInset: number;
  /** `placeIds` are the pins within a fingertip of the press. */
  onPress(at: LatLng, placeIds: string[]): void;
  onLongPress(at: LatLng): void;
  onCameraIdle(camera: Camera): void;
}

/** An image's stretch as renderers take it, with each length times `factor`. */
export function stretchOf({ stretchX, content }: MapImage, factor: number) {
  const scale = <Lengths extends number[]>(lengths: Lengths) =>
    lengths.map(length => length * factor) as Lengths;
  return { stretchX: [scale(stretchX)], content: scale(content) };
}

export const placeIdsOf = (features: Feature[]): string[] =>
  features.flatMap(feature => feature.properties?.placeId ?? []);

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;
export const BACKGROUND_LAYER_ID = 'background';
export const ANCHOR_LAYER_ID = 'above-streets';

/** What a renderer starts from. It needs no network, so it always loads. */
export const baseStyle = (
  glyphFolderUrl: string,
  background: string,
): StyleSpecification => ({
  version: 8,
  glyphs: `${glyphFolderUrl}/{fontstack}/{range}.pbf`,
  sources: {},
  layers: [
    {
      id: BACKGROUND_LAYER_ID,
      type: 'background',
      paint: { 'background-color': background },
    },
    { id: ANCHOR_LAYER_ID, type: 'background', layout: { visibility: 'none' } },
  ],
});
