import type { LucideProps } from 'lucide-react-native';
import { memo, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme, type ColorRole } from '@app/theme';

export type IconGlyph = ComponentType<LucideProps>;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorRole;
  size?: number;
}

/** Decoration only: the text or button beside it carries the meaning. */
const Icon = ({ glyph: Glyph, color = 'text', size = 20 }: IconProps) => {
  const { colors } = useTheme();
  return (
    <Glyph aria-hidden color={colors[color]} size={size} style={styles.icon} />
  );
};

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});

export default memo(Icon);
