import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '@app/theme';

/** The library's own background and handle speak English labels to screen readers. */
const SheetBackground = ({ style }: BottomSheetBackgroundProps) => {
  const { colors } = useTheme();
  return (
    <View style={[style, styles.background, { backgroundColor: colors.card }]}>
      <View style={[styles.grip, { backgroundColor: colors.line }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  background: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  grip: { width: 40, height: 4, borderRadius: radius.pill },
});

export default SheetBackground;
