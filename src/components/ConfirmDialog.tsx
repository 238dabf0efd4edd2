import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing, useTheme } from '@app/theme';
import Card from './Card';
import FieldError from './FieldError';
import Overlay from './Overlay';
import PillButton from './PillButton';
import Text from './Text';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open for as long as it is mounted. */
const ConfirmDialog = ({
  title,
  body,
  confirmLabel,
  cancelLabel,
  busy,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingVertical = useSafeAreaInsets().top + spacing.lg;
  return (
    <Overlay label={title} onClose={onCancel}>
      <ScrollView
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[styles.backdrop, { paddingVertical }]}
      >
        <Card style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="quietText">{body}</Text>
          <FieldError message={error} />
          <PillButton label={confirmLabel} busy={busy} onPress={onConfirm} />
          <PillButton
            label={cancelLabel ?? t('cancel')}
            tone="neutral"
            onPress={onCancel}
          />
        </Card>
      </ScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: { gap: spacing.md, padding: spacing.xl, borderRadius: radius.sheet },
});

export default ConfirmDialog;
