import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '@app/theme';
import Card from '@components/Card';
import Icon from '@components/Icon';
import Text from '@components/Text';

const OfflineIntro = () => {
  const { t } = useTranslation('packs');
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, { backgroundColor: colors.primaryTint }]}>
      <Icon glyph={CloudDownload} color="primary" size={30} />
      <View style={styles.words}>
        <Text variant="bodyStrong">{t('intro.title')}</Text>
        <Text variant="caption">{t('intro.body')}</Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.lg,
  },
  words: { flex: 1, gap: spacing.hair },
});

export default OfflineIntro;
