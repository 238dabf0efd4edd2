import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '@app/theme';
import Gradient from './Gradient';

interface HeaderSurfaceProps {
  children: ReactNode;
}

/** The gradient that opens every screen, reaching under the status bar. */
const HeaderSurface = ({ children }: HeaderSurfaceProps) => {
  const insets = useSafeAreaInsets();
  return (
    <Gradient
      tone="header"
      style={[styles.surface, { paddingTop: insets.top + spacing.md }]}
    >
      {children}
    </Gradient>
  );
};

const styles = StyleSheet.create({
  surface: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
});

export default HeaderSurface;
