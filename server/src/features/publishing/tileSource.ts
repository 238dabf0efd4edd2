/** A base map in the OpenMapTiles schema, from which packs are cut. */
export interface TileSource {
  /** Changes whenever any tile does, so that publishing notices a new map. */
  fingerprint: string;
  /** Plain text. */
  credit: string;
  minZoom: number;
  maxZoom: number;
  /** An ungzipped vector tile, or undefined where the map has none. */
  read(z: number, x: number, y: number): Promise<Uint8Array | undefined>;
}
