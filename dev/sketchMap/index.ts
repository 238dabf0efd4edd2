import type { TileSource } from '../../server/src/features/publishing/tileSource.ts';
import { drawTile } from './drawTile.ts';
import { WORLD_ZOOM } from './lattice.ts';

// The sample and the packs read the same tiles, and neighbouring cities share some.
const drawn = new Map<string, Uint8Array>();

/** One endless invented town, for when there is no real base map. */
export const sketchMap: TileSource = {
  // Raise the number with any change to the drawing.
  fingerprint: 'sketch-2',
  credit: 'Sketch map: not real streets',
  minZoom: 10,
  maxZoom: WORLD_ZOOM,
  async read(zoom, x, y) {
    const key = `${zoom}/${x}/${y}`;
    const tile = drawn.get(key) ?? drawTile(zoom, x, y);
    drawn.set(key, tile);
    return tile;
  },
};
