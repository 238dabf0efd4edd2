import {
  MINUTES_PER_DAY,
  weekdayOf,
  type Language,
  type OpenState,
  type Upcoming,
} from '@cheap-eats/domain';
import type { TFunction } from 'i18next';
import type { ColorRole } from '@app/theme';
import { formatDate } from '@utils/format';

export const openStateColors: Record<OpenState['kind'], ColorRole> = {
  alwaysOpen: 'positive',
  open: 'positive',
  closingSoon: 'warning',
  lastOrderSoon: 'warning',
  lastOrderPassed: 'quietText',
  closed: 'quietText',
  unknown: 'quietText',
};

export function describeOpenState(
  state: OpenState,
  t: TFunction<'places'>,
  language: Language,
): string {
  const onItsDay = ({ date, time, daysAhead }: Upcoming) =>
    daysAhead <= 1
      ? t('open.onWeekday', {
          weekday: t(`weekday.day${weekdayOf(date)}`),
          time,
        })
      : formatDate(date, 'day', language);

  switch (state.kind) {
    case 'open': {
      const { closes } = state;
      const isWithinADay = closes.inMinutes < MINUTES_PER_DAY;
      const when = isWithinADay ? closes.time : onItsDay(closes);
      return t('open.until', { when });
    }
    case 'closingSoon':
      return t('open.closingSoon', { minutes: state.closes.inMinutes });
    case 'lastOrderSoon':
      return t('open.lastOrderSoon', { minutes: state.lastOrder.inMinutes });
    case 'closed': {
      const { opens } = state;
      if (!opens) {
        return t('open.closed');
      }
      const when = opens.daysAhead === 0 ? opens.time : onItsDay(opens);
      return t('open.closedUntil', { when });
    }
    default:
      return t(`open.${state.kind}`);
  }
}
