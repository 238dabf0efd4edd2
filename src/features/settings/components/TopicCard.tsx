import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Card from '@components/Card';
import Text from '@components/Text';
import TextButton from '@components/TextButton';
import { useServices } from '@hooks/useServices';
import { notify } from '@utils/notify';
import IconTile from '@components/IconTile';

interface TopicCardProps {
  icon: LucideIcon;
  title: string;
  paragraphs: string[];
  link?: { label: string; url: string };
}

const TopicCard = ({ icon, title, paragraphs, link }: TopicCardProps) => {
  const { t } = useTranslation('settings');
  const { links } = useServices();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
      </View>
      {paragraphs.map(paragraph => (
        <Text key={paragraph} color="quietText">
          {paragraph}
        </Text>
      ))}
      {link && (
        <TextButton
          role="link"
          label={link.label}
          style={styles.link}
          onPress={() =>
            links.open(link.url).catch(() => notify(t('linkFailed')))
          }
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  link: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});

export default TopicCard;
