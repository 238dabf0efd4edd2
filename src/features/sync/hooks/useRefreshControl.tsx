import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '@app/theme';
import { selectIsSignedIn } from '@features/account';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { refreshRequested, selectIsRefreshing } from '../sender/senderSlice';

/** Pull to refresh, for a list's `refreshControl`. */
export function useRefreshControl() {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isRefreshing = useAppSelector(selectIsRefreshing);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  // Only the list that was pulled spins: on iOS a hidden list's spinner sticks.
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !isRefreshing) {
    setIsPulled(false);
  }
  if (!isSignedIn) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isPulled}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        dispatch(refreshRequested());
        setIsPulled(true);
      }}
    />
  );
}
