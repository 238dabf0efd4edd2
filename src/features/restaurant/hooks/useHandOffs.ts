import { useTranslation } from 'react-i18next';
import { describeCondition, useDish } from '@features/places';
import { selectPreferences, useNames } from '@features/preferences';
import { useLanguage } from '@hooks/useLanguage';
import { useServices } from '@hooks/useServices';
import { useAppSelector } from '@hooks/useStore';
import { formatYen, joinParts } from '@utils/format';
import { notify } from '@utils/notify';
import type { Listing } from '../components/WithListing';
import { placeLink, walkingDirectionsLink } from '../mapLinks';

/** The two ways in which a place leaves the app. */
export function useHandOffs({ restaurant, notice }: Listing) {
  const { t } = useTranslation('restaurant');
  const { t: tPlaces } = useTranslation('places');
  const language = useLanguage();
  const { links, phone } = useServices();
  const { mapsApp } = useAppSelector(selectPreferences);
  const names = useNames(restaurant);
  const dish = useDish(restaurant);

  const openDirections = () =>
    links
      .open(walkingDirectionsLink(restaurant, phone, mapsApp))
      .catch(() => notify(t('directionsFailed')));

  const share = () => {
    const { priceYen, priceCondition, addressText } = restaurant;
    const lines = [
      joinParts([names.primary, names.secondary]),
      joinParts([
        dish.primary,
        formatYen(priceYen),
        priceCondition && describeCondition(priceCondition, tPlaces),
      ]),
      addressText,
      placeLink(restaurant),
      notice?.[language],
    ];
    links.share(joinParts(lines, '\n')).catch(() => notify(t('shareFailed')));
  };

  return { openDirections, share };
}
