import type { Restaurant } from '@cheap-eats/domain';
import { useNames } from '@features/preferences';

/** The dish's names in the user's order; `primary` is empty when it has none. */
export function useDish({
  dishEn,
  dishJa,
}: Pick<Restaurant, 'dishEn' | 'dishJa'>) {
  return useNames({
    nameEn: dishEn ?? dishJa ?? '',
    nameJa: dishJa ?? dishEn ?? '',
  });
}
