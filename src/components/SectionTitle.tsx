import { StyleSheet } from 'react-native';
import { spacing } from '@app/theme';
import Text from './Text';

interface SectionTitleProps {
  children: string;
}

const SectionTitle = ({ children }: SectionTitleProps) => (
  <Text
    role="heading"
    variant="captionStrong"
    color="quietText"
    style={styles.title}
  >
    {children}
  </Text>
);

const styles = StyleSheet.create({
  title: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});

export default SectionTitle;
