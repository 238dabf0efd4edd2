import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, type ColorRole } from '@app/theme';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorRole;
}

const TextButton = ({
  label,
  color = 'primary',
  style,
  ...rest
}: TextButtonProps) => (
  <Touchable style={[styles.target, style]} {...rest}>
    <Text variant="captionStrong" color={color}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default TextButton;
