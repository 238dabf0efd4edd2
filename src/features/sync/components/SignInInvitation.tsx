import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@app/theme';
import Card from '@components/Card';
import PillButton from '@components/PillButton';
import Text from '@components/Text';

const SignInInvitation = () => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong">{t('account.invitation')}</Text>
      <Text variant="caption" color="quietText">
        {t('account.invitationBody')}
      </Text>
      <PillButton
        label={t('account.signIn')}
        onPress={() => navigation.navigate('SignIn')}
        style={styles.button}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: spacing.sm },
});

export default SignInInvitation;
