import type { LatLng } from '@cheap-eats/domain';

const EQUATOR_METERS = 40_075_017;

export type TileAddress = [z: number, x: number, y: number];

/** The ground within `meters` of a point, north to south and east to west. */
export interface Surroundings extends LatLng {
  meters: number;
}

function tilesAtZoom(areas: Surroundings[], zoom: number): TileAddress[] {
  const across = 2 ** zoom;
  const cells = new Set<number>();
  for (const { lat, lng, meters } of areas) {
    const latitude = (lat * Math.PI) / 180;
    const midX = (0.5 + lng / 360) * across;
    const midY =
      (0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI)) * across;
    const reach = (meters / (EQUATOR_METERS * Math.cos(latitude))) * across;
    for (let x = Math.floor(midX - reach); x <= midX + reach; x++) {
      for (let y = Math.floor(midY - reach); y <= midY + reach; y++) {
        cells.add(x * across + y);
      }
    }
  }
  return [...cells]
    .sort((a, b) => a - b)
    .map(cell => [zoom, Math.floor(cell / across), cell % across]);
}

/** Every tile that touches one of the areas, in a fixed order. */
export function tileCover(
  areas: Surroundings[],
  { minZoom, maxZoom }: { minZoom: number; maxZoom: number },
): TileAddress[] {
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, step) =>
    tilesAtZoom(areas, minZoom + step),
  ).flat();
}
