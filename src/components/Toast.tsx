import { StyleSheet, View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  floatingShadow,
  radius,
  spacing,
  ThemeContext,
  themes,
  useTheme,
} from '@app/theme';
import type { Notice } from '@utils/notify';
import Text from './Text';
import TextButton from './TextButton';

const ABOVE_TAB_BAR = 76;
const WIDEST = '92%';

interface ToastProps {
  message: Notice;
}

/** Drawn in the opposite theme, so that it stands out from any screen. */
const Toast = ({ message: { message, action } }: ToastProps) => {
  const opposite = useTheme().scheme === 'dark' ? themes.light : themes.dark;
  const insets = useSafeAreaInsets();
  const surface = {
    marginBottom: insets.bottom + ABOVE_TAB_BAR,
    backgroundColor: opposite.colors.card,
  };
  return (
    <ThemeContext value={opposite}>
      <View
        role="alert"
        style={[
          styles.toast,
          action ? styles.wide : styles.untouchable,
          floatingShadow,
          surface,
        ]}
      >
        <Text
          variant="label"
          style={[styles.message, action && styles.besideAction]}
        >
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              hideMessage();
              action.onPress();
            }}
          />
        )}
      </View>
    </ThemeContext>
  );
};

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    maxWidth: WIDEST,
    paddingHorizontal: spacing.lg + spacing.xs,
    borderRadius: radius.card,
  },
  wide: { width: WIDEST },
  untouchable: { pointerEvents: 'none' },
  // An action too wide for the rest of the line goes under the message.
  besideAction: { flexGrow: 1, flexBasis: '65%' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});

export default Toast;
