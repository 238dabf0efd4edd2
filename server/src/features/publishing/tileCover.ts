import type { BoundingBox } from '@cheap-eats/domain';

export type TileAddress = [z: number, x: number, y: number];

// Web Mercator, from 0 in the west and north to 1 in the east and south.
export const worldX = (lng: number) => 0.5 + lng / 360;
export const worldY = (lat: number) =>
  0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);

function tilesAtZoom(boxes: BoundingBox[], zoom: number): TileAddress[] {
  const across = 2 ** zoom;
  const cells = new Set<number>();
  for (const [west, south, east, north] of boxes) {
    const top = Math.floor(worldY(north) * across);
    const bottom = worldY(south) * across;
    const right = worldX(east) * across;
    for (let x = Math.floor(worldX(west) * across); x <= right; x++) {
      for (let y = top; y <= bottom; y++) {
        cells.add(x * across + y);
      }
    }
  }
  return [...cells]
    .sort((a, b) => a - b)
    .map(cell => [zoom, Math.floor(cell / across), cell % across]);
}

/** Every tile that touches one of the boxes, in a fixed order. */
export function tileCover(
  boxes: BoundingBox[],
  { minZoom, maxZoom }: { minZoom: number; maxZoom: number },
): TileAddress[] {
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, step) =>
    tilesAtZoom(boxes, minZoom + step),
  ).flat();
}
