import type { MapLayer } from '@services/mapView';
import {
  hasClass,
  MAIN_ROADS,
  ROADS,
  STREETS,
  type Expression,
} from './expressions';
import type { MapColors } from './mapColors';

/** In points, at zooms 10, 14 and 19. */
type Widths = [far: number, middle: number, near: number];

const EDGE_WIDTH = 1.6;

const aboveGround: Expression = ['!=', ['get', 'brunnel'], 'tunnel'];

const area = (
  id: string,
  layer: string,
  filter: Expression,
  color: string,
): MapLayer => ({
  id,
  type: 'fill',
  'source-layer': layer,
  filter,
  paint: { 'fill-color': color },
});

const line = (
  id: string,
  classes: string[],
  color: string,
  [far, middle, near]: Widths,
  layer = 'transportation',
): MapLayer => ({
  id,
  type: 'line',
  'source-layer': layer,
  filter: ['all', hasClass(...classes), aboveGround],
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: {
    'line-color': color,
    // prettier-ignore
    'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 10, far, 14, middle, 19, near],
  },
});

const withEdge = ([far, middle, near]: Widths): Widths => [
  far,
  middle + EDGE_WIDTH,
  near + 2 * EDGE_WIDTH,
];

export function groundLayers(colors: MapColors): MapLayer[] {
  const road: Widths = [0.6, 3.2, 38];
  const mainRoad: Widths = [1.4, 5, 50];
  const motorway: Widths = [1.4, 3.6, 36];
  const builtUp = hasClass('commercial', 'retail', 'university', 'hospital');
  const waterways = ['river', 'canal', 'stream'];
  const railways = ['rail', 'transit', 'light_rail', 'monorail', 'subway'];
  return [
    area('built-up', 'landuse', builtUp, colors.builtUp),
    area('parks', 'landcover', hasClass('grass', 'wood'), colors.park),
    area('water', 'water', aboveGround, colors.water),
    line('waterways', waterways, colors.water, [0.6, 4, 40], 'waterway'),
    line('streets', STREETS, colors.street, [0, 1.7, 24]),
    line('road-edges', ROADS, colors.roadEdge, withEdge(road)),
    line('main-road-edges', MAIN_ROADS, colors.roadEdge, withEdge(mainRoad)),
    line('roads', ROADS, colors.road, road),
    line('main-roads', MAIN_ROADS, colors.road, mainRoad),
    line('railways', railways, colors.rail, [0.5, 0.9, 3]),
    line('motorway-edges', ['motorway'], colors.roadEdge, withEdge(motorway)),
    line('motorways', ['motorway'], colors.motorway, motorway),
  ];
}
