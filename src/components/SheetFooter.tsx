import {
  BottomSheetFooter,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '@app/theme';

interface Footer {
  content?: ReactNode;
  onHeight?: (height: number) => void;
}

/** The sheet takes its footer as a component, so the content travels by context. */
export const SheetFooterContent = createContext<Footer>({});

const SheetFooter = (props: BottomSheetFooterProps) => {
  const { content, onHeight } = useContext(SheetFooterContent);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const surface = {
    backgroundColor: colors.card,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
  };
  return (
    <BottomSheetFooter {...props}>
      <View
        style={[styles.footer, surface]}
        onLayout={event => onHeight?.(event.nativeEvent.layout.height)}
      >
        {content}
      </View>
    </BottomSheetFooter>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

export default SheetFooter;
