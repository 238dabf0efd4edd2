import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '@app/theme';

const Screen = ({ style, ...rest }: ViewProps) => {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.screen, { backgroundColor: colors.page }, style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default Screen;
