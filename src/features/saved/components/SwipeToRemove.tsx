import { useState, type ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '@app/theme';
import RemovePanel from './RemovePanel';

const THRESHOLD_POINTS = 110;
const BRISK_SPRING = { mass: 1, stiffness: 400, damping: 30 };

const renderRemovePanel = () => <RemovePanel />;

interface SwipeToRemoveProps {
  onSwiping: (isSwiping: boolean) => void;
  onRemove: () => void;
  children: ReactNode;
}

const SwipeToRemove = ({
  onSwiping,
  onRemove,
  children,
}: SwipeToRemoveProps) => {
  const { colors } = useTheme();
  // A list reuses the row for another place, and `reset` would leave it swallowing taps.
  const [removals, setRemovals] = useState(0);

  function remove() {
    onRemove();
    onSwiping(false);
    setRemovals(count => count + 1);
  }

  return (
    <Swipeable
      key={removals}
      rightThreshold={THRESHOLD_POINTS}
      animationOptions={BRISK_SPRING}
      renderRightActions={renderRemovePanel}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableOpen={remove}
    >
      {children}
    </Swipeable>
  );
};

export default SwipeToRemove;
