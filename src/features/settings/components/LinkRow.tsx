import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Icon from '@components/Icon';
import Text from '@components/Text';
import Touchable from '@components/Touchable';
import IconTile from '@components/IconTile';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  summary: string;
  onPress: () => void;
}

const LinkRow = ({ icon, title, summary, onPress }: LinkRowProps) => (
  <Touchable onPress={onPress} style={styles.row}>
    <IconTile icon={icon} />
    <View style={styles.words}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="caption" color="quietText">
        {summary}
      </Text>
    </View>
    <Icon glyph={ChevronRight} color="quietText" />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
});

export default LinkRow;
