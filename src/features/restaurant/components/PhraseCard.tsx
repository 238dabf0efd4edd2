import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Card from '@components/Card';
import Text from '@components/Text';
import { useLanguage } from '@hooks/useLanguage';

interface PhraseCardProps {
  phrase: 'askWay' | 'order';
  children: ReactNode;
}

const PhraseCard = ({ phrase, children }: PhraseCardProps) => {
  const { t } = useTranslation('restaurant');
  const needsTranslation = useLanguage() !== 'ja';
  return (
    <Card style={styles.card}>
      <View style={styles.phrase}>
        <Text variant="heading" color="primary">
          {t(`card.${phrase}`, { lng: 'ja' })}
        </Text>
        {needsTranslation && (
          <Text variant="caption" color="quietText">
            {t(`card.${phrase}`)}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  phrase: { gap: spacing.xs },
});

export default PhraseCard;
