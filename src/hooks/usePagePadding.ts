import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@app/theme';

/** Padding for scrolling content that runs down to the home bar. */
export function usePagePadding() {
  const { bottom } = useSafeAreaInsets();
  return { padding: spacing.lg, paddingBottom: spacing.lg + bottom };
}
