import type { Badge } from '@cheap-eats/domain';
import { View } from 'react-native';
import CardSlice from '@components/CardSlice';
import BadgeRow from './BadgeRow';

interface BadgeListProps {
  badges: Badge[];
}

const BadgeList = ({ badges }: BadgeListProps) => (
  <View role="list">
    {badges.map((badge, index) => (
      <CardSlice
        key={badge.code}
        role="listitem"
        first={index === 0}
        last={index === badges.length - 1}
      >
        <BadgeRow badge={badge} />
      </CardSlice>
    ))}
  </View>
);

export default BadgeList;
