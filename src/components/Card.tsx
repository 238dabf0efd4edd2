import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing, useTheme } from '@app/theme';

const Card = ({ style, ...rest }: ViewProps) => {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card }, style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card },
});

export default Card;
