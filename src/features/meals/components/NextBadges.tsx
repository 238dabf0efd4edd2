import { useTranslation } from 'react-i18next';
import SectionTitle from '@components/SectionTitle';
import { selectBadges } from '@features/sync';
import { useAppSelector } from '@hooks/useStore';
import BadgeList from './BadgeList';

const NextBadges = () => {
  const { t } = useTranslation('meals');
  const closest = useAppSelector(selectBadges)
    .filter(badge => !badge.earnedAt)
    .sort((a, b) => b.progress / b.goal - a.progress / a.goal)
    .slice(0, 2);
  if (closest.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('badges.next')}</SectionTitle>
      <BadgeList badges={closest} />
    </>
  );
};

export default NextBadges;
