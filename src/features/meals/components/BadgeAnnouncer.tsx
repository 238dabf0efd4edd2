import type { BadgeCode } from '@cheap-eats/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { selectBadges, selectHasMealCopy } from '@features/sync';
import { useAppSelector } from '@hooks/useStore';
import { joinParts } from '@utils/format';
import { notify } from '@utils/notify';

/** Celebrates a new badge on any screen. Those that arrive with a sign-in are not new. */
const BadgeAnnouncer = () => {
  const { t } = useTranslation('meals');
  const badges = useAppSelector(selectBadges);
  const hasCopy = useAppSelector(selectHasMealCopy);
  const known = useRef<BadgeCode[] | null>(null);

  useEffect(() => {
    const earned = badges
      .filter(badge => badge.earnedAt)
      .map(badge => badge.code);
    const before = known.current ?? earned;
    known.current = hasCopy ? earned : null;
    const titles = earned
      .filter(code => !before.includes(code))
      .map(code => t(`badges.${code}.title`));
    if (titles.length > 0) {
      notify(t('badges.justEarned', { titles: joinParts(titles) }));
    }
  }, [badges, hasCopy, t]);

  return null;
};

export default BadgeAnnouncer;
