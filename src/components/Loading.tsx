import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '@app/theme';
import Text from './Text';

interface LoadingProps {
  label: string;
}

const Loading = ({ label }: LoadingProps) => {
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.loading}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text centered color="quietText">
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
});

export default Loading;
