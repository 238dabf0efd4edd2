import {
  haversineMeters,
  walkingMinutes,
  type LatLng,
} from '@cheap-eats/domain';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@hooks/useStore';
import { formatDistance } from '@utils/format';
import { FAR_AWAY_METERS, selectOrigin, type Origin } from '../originSlice';

const LONGEST_WALK_IN_MINUTES = 99;

export interface Walk {
  from: Origin['kind'];
  distance: string;
  /** Absent when the place is too far to walk. */
  time?: { minutes: number; short: string; long: string };
}

export function useWalk(place: LatLng): Walk {
  const { t } = useTranslation('places');
  const origin = useAppSelector(selectOrigin);
  const meters = haversineMeters(origin.point, place);
  const walk = { from: origin.kind, distance: formatDistance(meters) };
  if (meters > FAR_AWAY_METERS) {
    return walk;
  }
  const minutes = walkingMinutes(meters);
  const duration =
    minutes > LONGEST_WALK_IN_MINUTES
      ? t('walk.hours', { hours: Math.round(minutes / 60) })
      : t('walk.minutes', { minutes });
  const short = t('walk.short', { duration });
  const long = t('walk.long', { duration });
  return { ...walk, time: { minutes, short, long } };
}
