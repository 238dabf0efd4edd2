import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@app/theme';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import Text from '@components/Text';

interface ReadingPageProps {
  title: string;
  lead: string;
  children: ReactNode;
}

const ReadingPage = ({ title, lead, children }: ReadingPageProps) => {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + spacing.lg },
        ]}
      >
        <Text variant="bodyStrong" style={styles.lead}>
          {lead}
        </Text>
        {children}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  lead: { padding: spacing.xs },
});

export default ReadingPage;
