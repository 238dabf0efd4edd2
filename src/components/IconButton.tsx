import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '@app/theme';
import Icon, { type IconGlyph } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';
import { useButtonTone, type ButtonTone } from './useButtonTone';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconGlyph;
  /** Spoken, not shown. */
  label: string;
  tone?: ButtonTone;
}

const IconButton = ({
  icon,
  label,
  tone = 'quiet',
  style,
  ...rest
}: IconButtonProps) => {
  const { content, surface } = useButtonTone(tone);
  return (
    <Touchable
      aria-label={label}
      style={[styles.circle, surface, style]}
      {...rest}
    >
      <Icon glyph={icon} color={content} size={22} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

export default IconButton;
