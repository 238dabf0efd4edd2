import type { PriceCondition, Weekday } from '@cheap-eats/domain';
import type { TFunction } from 'i18next';

function describeDays(days: Weekday[], t: TFunction<'places'>): string {
  switch ([...days].sort().join('')) {
    case '12345':
      return t('condition.weekdays');
    case '06':
      return t('condition.weekends');
    default:
      return days
        .map(day => t(`weekday.day${day}`))
        .join(t('condition.choiceSeparator'));
  }
}

/** Such as "Weekday lunch only, not on holidays". */
export function describeCondition(
  { days, meals, exceptHolidays, lateSurcharge }: PriceCondition,
  t: TFunction<'places'>,
): string {
  const limits = [
    days && describeDays(days, t),
    meals
      ?.map(meal => t(`condition.${meal}`))
      .join(t('condition.choiceSeparator')),
  ]
    .filter(Boolean)
    .join(t('condition.limitSeparator'));

  const text = [
    limits && t('condition.only', { limits }),
    exceptHolidays && t('condition.exceptHolidays'),
    lateSurcharge && t('condition.lateSurcharge', lateSurcharge),
  ]
    .filter(Boolean)
    .join(t('listSeparator'));
  return text.charAt(0).toUpperCase() + text.slice(1);
}
