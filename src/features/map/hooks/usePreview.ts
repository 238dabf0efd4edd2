import { haversineMeters, type Restaurant } from '@cheap-eats/domain';
import { useMemo } from 'react';
import { FAR_AWAY_METERS, selectOrigin, type Origin } from '@features/places';
import { useAppSelector } from '@hooks/useStore';
import type { Matches } from '../matches';
import { selectSelection } from '../selectors';

export interface Preview {
  /** The cheapest, which stands for the rest on the map. */
  lead: Restaurant;
  places: Restaurant[];
  datasetVersion: number;
  isGuided: boolean;
  /** Where the line to the place starts, if there is a line. */
  guideFrom: Origin | null;
}

/** The selected places. One that stops matching goes, unless the user asked to be shown it. */
export function usePreview({ index, rows }: Matches): Preview | null {
  const selection = useAppSelector(selectSelection);
  const origin = useAppSelector(selectOrigin);

  return useMemo(() => {
    if (!selection || !index) {
      return null;
    }
    const { placeIds, isGuided } = selection;
    const places = placeIds
      .flatMap(id => index.rowOf(id) ?? [])
      .filter(row => isGuided || rows.includes(row))
      .map(row => index.restaurantAt(row));
    const [lead] = places;
    if (!lead) {
      return null;
    }
    const isWalkable =
      origin.kind !== 'center' &&
      haversineMeters(origin.point, lead) <= FAR_AWAY_METERS;
    const guideFrom = isGuided && isWalkable ? origin : null;
    return { lead, places, datasetVersion: index.version, isGuided, guideFrom };
  }, [selection, index, rows, origin]);
}
