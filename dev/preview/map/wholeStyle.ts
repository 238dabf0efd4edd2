import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { baseStyle, type MapLayer, type MapViewProps } from '@services/mapView';

export const GLYPH_PROTOCOL = 'app-glyphs';

type Drawing = Pick<MapViewProps, 'mapStyle' | 'tiles' | 'shapes'>;

const drawnFrom = (source: string, layers: MapLayer[]) =>
  layers.map(layer => ({ ...layer, source }));

/** All that is on the map as one style, from which MapLibre works out what changed. */
export function wholeStyle({
  mapStyle,
  tiles,
  shapes,
}: Drawing): StyleSpecification {
  const base = baseStyle(`${GLYPH_PROTOCOL}://glyphs`, mapStyle.background);
  return {
    ...base,
    // Otherwise every change of pins or tiles repaints the same picture for 300 ms.
    transition: { duration: 0 },
    sources: {
      ...(tiles && {
        streets: {
          type: 'vector',
          tiles: [tiles.template],
          minzoom: tiles.minZoom,
          maxzoom: tiles.maxZoom,
        },
      }),
      shapes: { type: 'geojson', data: shapes },
    },
    layers: [
      ...base.layers,
      ...drawnFrom('streets', tiles ? mapStyle.streets : []),
      ...drawnFrom('shapes', mapStyle.shapes),
    ],
  };
}
