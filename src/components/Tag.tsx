import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '@app/theme';
import Text from './Text';

interface TagProps {
  label: string;
  tone?: 'quiet' | 'warning';
}

const Tag = ({ label, tone = 'quiet' }: TagProps) => {
  const { colors } = useTheme();
  const isWarning = tone === 'warning';
  const backgroundColor = isWarning ? colors.warningTint : colors.track;
  return (
    <View style={styles.line}>
      <Text
        variant="tiny"
        color={isWarning ? 'warning' : 'quietText'}
        style={[styles.tag, { backgroundColor }]}
      >
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  tag: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm - spacing.hair,
    paddingVertical: spacing.hair,
    borderRadius: spacing.sm - spacing.hair,
    overflow: 'hidden',
  },
});

export default Tag;
