import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { floatingShadow, radius, spacing, TOUCH_TARGET } from '@app/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable, { type TouchableProps } from './Touchable';
import { useButtonTone } from './useButtonTone';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  active?: boolean;
  icon?: LucideIcon;
  /** Lifts it off the map. */
  floating?: boolean;
}

const Chip = ({ label, active, icon, floating, ...rest }: ChipProps) => {
  const { content, surface } = useButtonTone(active ? 'primary' : 'neutral');
  return (
    <Touchable style={styles.target} {...rest}>
      <View style={[styles.chip, surface, floating && floatingShadow]}>
        {icon && <Icon glyph={icon} color={content} size={16} />}
        <Text variant="captionStrong" color={content}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - spacing.hair,
    paddingHorizontal: spacing.md + spacing.hair,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});

export default Chip;
