import vtPbf from 'vt-pbf';
import type { TileSource } from '../../server/src/features/publishing/tileSource.ts';
import { districtShapes } from './district.ts';
import { toLattice, WORLD_ZOOM, type Point } from './lattice.ts';
import { isPoint, type Kind, type Shape } from './shapes.ts';

const EXTENT = 4096;
/** Shapes this near a tile belong to it too, so that wide lines join up. */
const BUFFER = 64;
const PROBES = [0, 0.25, 0.5, 0.75, 1];

function* shapesAround(zoom: number, x: number, y: number) {
  const size = 2 ** (WORLD_ZOOM - zoom);
  const probes = PROBES.flatMap(across =>
    PROBES.map(down => toLattice([(x + across) * size, (y + down) * size])),
  );
  // The lattice bends between the probes, and more so across a larger tile.
  const margin = 0.3 + size / 8;
  const span = (values: number[]) => {
    const first = Math.floor(Math.min(...values) - margin);
    const last = Math.floor(Math.max(...values) + margin);
    return Array.from({ length: last - first + 1 }, (_, step) => first + step);
  };
  const rows = span(probes.map(([, row]) => row));
  for (const column of span(probes.map(([across]) => across))) {
    for (const row of rows) {
      yield* districtShapes(column, row, zoom);
    }
  }
}

const touchesTile = (points: Point[]) =>
  ([0, 1] as const).every(
    axis =>
      points.some(point => point[axis] >= -BUFFER) &&
      points.some(point => point[axis] <= EXTENT + BUFFER),
  );

function encode(shapes: Shape[]) {
  const partsByKind = new Map<Kind, Point[][]>();
  for (const { kind, points } of shapes) {
    const parts = partsByKind.get(kind) ?? [];
    parts.push(points);
    partsByKind.set(kind, parts);
  }
  const layers: Record<string, { features: object[] }> = {};
  for (const [kind, parts] of partsByKind) {
    const geometry = isPoint(kind) ? parts.flat() : parts;
    (layers[kind.layer] ??= { features: [] }).features.push({
      ...kind,
      geometry,
    });
  }
  // The library's types ask for a whole tile index, though it reads only `features`.
  const tile = layers as unknown as Parameters<typeof vtPbf.fromGeojsonVt>[0];
  return vtPbf.fromGeojsonVt(tile, { version: 2, extent: EXTENT });
}

function drawTile(zoom: number, x: number, y: number) {
  const scale = 2 ** (zoom - WORLD_ZOOM);
  const toTile = ([worldX, worldY]: Point): Point => [
    Math.round((worldX * scale - x) * EXTENT),
    Math.round((worldY * scale - y) * EXTENT),
  ];
  return encode(
    Array.from(shapesAround(zoom, x, y), ({ kind, points }) => ({
      kind,
      points: points.map(toTile),
    })).filter(({ points }) => touchesTile(points)),
  );
}

/** One endless invented town, for when there is no real base map. */
export const sketchMap: TileSource = {
  // Raise the number with any change to the drawing.
  fingerprint: 'sketch-1',
  credit: 'Sketch map: not real streets',
  minZoom: 10,
  maxZoom: WORLD_ZOOM,
  read: async (zoom, x, y) => drawTile(zoom, x, y),
};
