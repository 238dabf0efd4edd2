import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '@app/theme';
import { usePagePadding } from '@hooks/usePagePadding';
import IconButton from './IconButton';
import Overlay from './Overlay';
import SheetBackground from './SheetBackground';
import SheetFooter, { SheetFooterContent } from './SheetFooter';
import Text from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

/** Open for as long as it is mounted. */
const Sheet = ({ title, onClose, children, footer }: SheetProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pagePadding = usePagePadding();
  // `enableFooterMarginAdjustment` can count an unmeasured footer as -999 points,
  // and the sheet then never opens.
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <SheetFooterContent
          value={{ content: footer, onHeight: setFooterHeight }}
        >
          <BottomSheet
            enablePanDownToClose
            // Sideways drags belong to the sheet's contents, such as a slider.
            activeOffsetY={[-8, 8]}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + spacing.lg}
            handleComponent={null}
            backgroundComponent={SheetBackground}
            footerComponent={footer ? SheetFooter : undefined}
            onClose={onClose}
          >
            <BottomSheetScrollView>
              <View
                style={[
                  styles.content,
                  footer
                    ? { paddingBottom: footerHeight + spacing.lg }
                    : pagePadding,
                ]}
                onAccessibilityEscape={onClose}
              >
                <View style={styles.titleLine}>
                  <Text role="heading" variant="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon={X} label={t('close')} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetFooterContent>
      </GestureHandlerRootView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: spacing.xs,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});

export default Sheet;
