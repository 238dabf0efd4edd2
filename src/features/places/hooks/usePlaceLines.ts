import {
  findCityFacts,
  type FilterState,
  type PlaceSummary,
  type Restaurant,
  type Schedule,
} from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import type { ColorRole } from '@app/theme';
import { selectCurrentCityId } from '@features/cities';
import { useNames } from '@features/preferences';
import { useAppSelector } from '@hooks/useStore';
import { joinParts } from '@utils/format';
import { describeCondition } from '../describeCondition';
import { useDish } from './useDish';
import { useOpening } from './useOpening';
import { useWalk } from './useWalk';

export interface PlaceLineOptions {
  place: Restaurant | PlaceSummary;
  showDish?: boolean;
  /** Stands in place of the open state. */
  status?: string;
  asOf?: FilterState['openAt'];
}

const NO_SCHEDULE: Schedule = { hours: [] };
const NO_NAMES = { nameEn: '', nameJa: '' };

/** Everything that a row says about a place, to the eye and to a screen reader. */
export function usePlaceLines({
  place,
  showDish,
  status,
  asOf,
}: PlaceLineOptions) {
  const { t } = useTranslation('places');
  const restaurant = 'hours' in place ? place : undefined;
  const isElsewhere = useAppSelector(selectCurrentCityId) !== place.cityId;
  const names = useNames(place);
  const cityNames = useNames(findCityFacts(place.cityId) ?? NO_NAMES);
  const dishNames = useDish(restaurant ?? {});
  const walk = useWalk(place);
  const opening = useOpening(restaurant ?? NO_SCHEDULE, walk, asOf);

  const isLive = restaurant !== undefined && status === undefined;
  const state = isLive ? opening.label : status;
  const stateColor: ColorRole = isLive ? opening.color : 'warning';
  const cautions = isLive ? opening.cautions : [];
  const dish = showDish
    ? joinParts([dishNames.primary, dishNames.secondary])
    : '';
  const condition =
    restaurant?.priceCondition &&
    describeCondition(restaurant.priceCondition, t);
  const whereabouts = [
    t(`category.${place.category}`),
    isElsewhere && cityNames.primary,
    walk.distance,
  ];

  const sentence = joinParts(
    [
      names.primary,
      names.secondary,
      t('spokenYen', { yen: place.priceYen }),
      dish,
      condition,
      ...whereabouts,
      walk.time?.long,
      state,
      ...cautions,
      place.sample && t('sample'),
    ],
    t('listSeparator'),
  );
  const facts = joinParts([...whereabouts, walk.time?.short]);
  return {
    names,
    dish,
    condition,
    facts,
    state,
    stateColor,
    cautions,
    sentence,
  };
}
