import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@app/theme';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import Text from '@components/Text';
import { usePagePadding } from '@hooks/usePagePadding';

interface ReadingPageProps {
  title: string;
  lead: string;
  children: ReactNode;
}

const ReadingPage = ({ title, lead, children }: ReadingPageProps) => {
  const navigation = useNavigation();
  const padding = usePagePadding();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.content, padding]}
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
  content: { gap: spacing.md },
  lead: { padding: spacing.xs },
});

export default ReadingPage;
