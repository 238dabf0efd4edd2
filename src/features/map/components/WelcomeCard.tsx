import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, spacing } from '@app/theme';
import Card from '@components/Card';
import Gradient from '@components/Gradient';
import Icon from '@components/Icon';
import Logo from '@components/Logo';
import PillButton from '@components/PillButton';
import Text from '@components/Text';
import TightSpace from '@components/TightSpace';
import { preferencesChanged, selectPreferences } from '@features/preferences';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { useFloatingSurface } from '../hooks/useFloatingSurface';

interface WelcomeCardProps {
  maxHeight: number;
}

const WelcomeCard = ({ maxHeight }: WelcomeCardProps) => {
  const { t } = useTranslation('map');
  const surface = useFloatingSurface();
  const dispatch = useAppDispatch();
  const { hasSeenWelcome } = useAppSelector(selectPreferences);
  if (hasSeenWelcome) {
    return null;
  }
  return (
    <Card style={[styles.card, surface, { maxHeight }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.line}>
        <Gradient tone="brand" style={styles.badge}>
          <Logo size={40} />
        </Gradient>
        <View style={styles.words}>
          <Text role="heading" variant="heading">
            {t('welcome.title')}
          </Text>
          <Text variant="caption" color="quietText">
            {t('welcome.pins')}
          </Text>
        </View>
      </ScrollView>
      <TightSpace style={[styles.line, styles.wrapping]}>
        <View style={styles.privacy}>
          <Icon glyph={ShieldCheck} color="positive" size={18} />
          <Text variant="caption" style={styles.words}>
            {t('welcome.privacy')}
          </Text>
        </View>
        <PillButton
          small
          label={t('welcome.dismiss')}
          onPress={() => dispatch(preferencesChanged({ hasSeenWelcome: true }))}
        />
      </TightSpace>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.md + spacing.hair,
  },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  wrapping: { flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  badge: { padding: spacing.sm, borderRadius: radius.field },
  words: { flex: 1 },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: '55%',
    gap: spacing.sm - spacing.hair,
  },
});

export default WelcomeCard;
