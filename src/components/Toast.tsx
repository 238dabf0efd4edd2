import { StyleSheet, View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingShadow, radius, spacing, useTheme } from '@app/theme';
import type { Notice } from '@utils/notify';
import Text from './Text';
import TextButton from './TextButton';

interface ToastProps {
  message: Notice;
}

const Toast = ({ message: { message, action } }: ToastProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const surface = {
    marginTop: insets.top + spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.line,
  };
  return (
    <View role="alert" style={[styles.toast, floatingShadow, surface]}>
      <Text variant="label" style={styles.message}>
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
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
});

export default Toast;
