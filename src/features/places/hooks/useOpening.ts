import {
  instantInJapan,
  openStateAt,
  stopsServingWithin,
  type FilterState,
  type Schedule,
} from '@cheap-eats/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { selectNow } from '@features/device';
import { useLanguage } from '@hooks/useLanguage';
import { useAppSelector } from '@hooks/useStore';
import { describeOpenState, openStateColors } from '../describeOpenState';
import type { Walk } from './useWalk';

/** "Will they serve me?", in words: now, or at the moment chosen in the filters. */
export function useOpening(
  schedule: Schedule,
  walk: Walk,
  asOf?: FilterState['openAt'],
) {
  const { t } = useTranslation('places');
  const language = useLanguage();
  const now = useAppSelector(selectNow);
  const instant = asOf ? instantInJapan(asOf.date, asOf.time) : now;
  const state = useMemo(
    () => openStateAt(schedule, instant),
    [schedule, instant],
  );

  const isSettingOut = !asOf && walk.from !== 'center';
  const cautions: string[] = [];
  if (
    isSettingOut &&
    walk.time &&
    stopsServingWithin(state, walk.time.minutes)
  ) {
    cautions.push(t('open.tooFar'));
  }
  if (state.holidayDoubt) {
    cautions.push(t('open.holidayDoubt'));
  }

  const label = describeOpenState(state, t, language);
  return {
    state,
    label: asOf ? t('open.asOf', { time: asOf.time, state: label }) : label,
    color: openStateColors[state.kind],
    cautions,
  };
}
