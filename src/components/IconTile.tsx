import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '@app/theme';
import Icon from './Icon';

interface IconTileProps {
  icon: LucideIcon;
}

const IconTile = ({ icon }: IconTileProps) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.primaryTint }]}>
      <Icon glyph={icon} color="primary" size={22} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'flex-start',
    padding: spacing.sm + spacing.hair,
    borderRadius: radius.field,
  },
});

export default IconTile;
