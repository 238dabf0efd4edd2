import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, spacing, TOUCH_TARGET, useTheme } from '@app/theme';
import Gradient from './Gradient';
import Icon, { type IconGlyph } from './Icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';
import { useButtonTone, type ButtonTone } from './useButtonTone';

interface PillButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  tone?: ButtonTone;
  icon?: IconGlyph;
  small?: boolean;
  busy?: boolean;
}

const PillButton = ({
  label,
  tone = 'primary',
  icon,
  small,
  busy,
  disabled,
  style,
  ...rest
}: PillButtonProps) => {
  const { colors } = useTheme();
  const { content, surface } = useButtonTone(tone);
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, small && styles.small, surface, style]}
      {...rest}
    >
      {tone === 'primary' && (
        <Gradient
          tone="button"
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {busy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !busy && <Icon glyph={icon} color={content} size={18} />}
      <Text
        centered
        variant={small ? 'label' : 'bodyStrong'}
        color={content}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
  },
  small: {
    gap: spacing.sm - spacing.hair,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
  },
  gradient: { borderRadius: radius.sheet, zIndex: -1 },
  label: { flexShrink: 1 },
});

export default PillButton;
