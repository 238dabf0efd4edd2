import type { Rewrite } from './places.ts';

export const CHANGE_KINDS = [
  'added',
  'changed',
  'delisted',
  'relisted',
] as const;

/** What an edit does to one city's list. */
export interface Change {
  kind: (typeof CHANGE_KINDS)[number];
  cityId: string;
  id: string;
  nameJa: string;
  priceYen: number;
  earlierPriceYen?: number;
}

export function changesOf({ before, after }: Rewrite): Change[] {
  const { id, cityId, nameJa, priceYen } = after.restaurant;
  const place = { id, cityId, nameJa, priceYen };
  const isListed = after.status === 'listed';

  if (before?.status !== 'listed') {
    return isListed ? [{ ...place, kind: before ? 'relisted' : 'added' }] : [];
  }
  const leaving: Change = { ...place, cityId: before.cityId, kind: 'delisted' };
  if (!isListed) {
    return [leaving];
  }
  return before.cityId === cityId
    ? [{ ...place, kind: 'changed', earlierPriceYen: before.priceYen }]
    : [leaving, { ...place, kind: 'added' }];
}
