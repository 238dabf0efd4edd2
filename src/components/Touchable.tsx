import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const Touchable = ({ style, ...rest }: TouchableProps) => (
  <Pressable
    role="button"
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      rest.disabled && styles.disabled,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});

export default Touchable;
