import vtPbf from 'vt-pbf';
import { districtShapes } from './district.ts';
import {
  DISTRICT_SIZE,
  toLattice,
  toWorld,
  WORLD_ZOOM,
  type Point,
} from './lattice.ts';
import { isPoint, type Kind } from './shapes.ts';

const EXTENT = 4096;
/** Shapes this near a tile belong to it too, so that wide lines join up. */
const BUFFER = 64;
const PROBES = [0, 0.25, 0.5, 0.75, 1];

/** The districts that may reach into a square of the world. */
function* districtsNear(left: number, top: number, size: number) {
  const probes = PROBES.flatMap(across =>
    PROBES.map(down => toLattice([left + across * size, top + down * size])),
  );
  // The lattice bends between the probes, and more so across a larger tile.
  const margin = 0.3 + size / 8;
  const span = (values: number[]) => {
    const first = Math.floor(Math.min(...values) - margin);
    const last = Math.floor(Math.max(...values) + margin);
    return Array.from({ length: last - first + 1 }, (_, step) => first + step);
  };
  const isNear = (offset: number) =>
    offset > -DISTRICT_SIZE && offset < size + DISTRICT_SIZE;

  const rows = span(probes.map(([, row]) => row));
  for (const column of span(probes.map(([across]) => across))) {
    for (const row of rows) {
      const middle = toWorld([column + 0.5, row + 0.5]);
      if (isNear(middle[0] - left) && isNear(middle[1] - top)) {
        yield { column, row };
      }
    }
  }
}

const reachesTile = (points: Point[], axis: 0 | 1) =>
  points.some(point => point[axis] >= -BUFFER) &&
  points.some(point => point[axis] <= EXTENT + BUFFER);

function encode(partsByKind: Map<Kind, Point[][]>) {
  const layers: Record<string, { features: object[] }> = {};
  for (const [kind, parts] of partsByKind) {
    const feature = { ...kind, geometry: isPoint(kind) ? parts.flat() : parts };
    (layers[kind.layer] ??= { features: [] }).features.push(feature);
  }
  // The library's types ask for a whole tile index, though it reads only `features`.
  const tile = layers as unknown as Parameters<typeof vtPbf.fromGeojsonVt>[0];
  return vtPbf.fromGeojsonVt(tile, { version: 2, extent: EXTENT });
}

export function drawTile(zoom: number, x: number, y: number) {
  const size = 2 ** (WORLD_ZOOM - zoom);
  const toTile = (point: Point): Point => [
    Math.round((point[0] / size - x) * EXTENT),
    Math.round((point[1] / size - y) * EXTENT),
  ];

  const partsByKind = new Map<Kind, Point[][]>();
  for (const { column, row } of districtsNear(x * size, y * size, size)) {
    for (const { kind, points } of districtShapes(column, row, zoom)) {
      const part = points.map(toTile);
      if (reachesTile(part, 0) && reachesTile(part, 1)) {
        const parts = partsByKind.get(kind) ?? [];
        parts.push(part);
        partsByKind.set(kind, parts);
      }
    }
  }
  return encode(partsByKind);
}
