import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import { useAnnouncement } from '@hooks/useAnnouncement';
import Icon from './Icon';
import Text from './Text';

interface FieldErrorProps {
  message: string | undefined;
}

const FieldError = ({ message }: FieldErrorProps) => {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={styles.error}>
      <Icon glyph={CircleAlert} color="primary" size={16} />
      <Text variant="captionStrong" color="primary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});

export default FieldError;
