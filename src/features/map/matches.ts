import type { CityIndex } from '@cheap-eats/domain';

export interface Matches {
  /** Absent until the city has loaded. */
  index: CityIndex | undefined;
  rows: Uint32Array;
}
