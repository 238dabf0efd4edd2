import type { User } from '@cheap-eats/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@app/theme';
import Card from '@components/Card';
import IconTile from '@components/IconTile';
import PillButton from '@components/PillButton';
import Text from '@components/Text';
import TextButton from '@components/TextButton';
import { selectIsSignedIn } from '@features/account';
import { useAppSelector } from '@hooks/useStore';
import { useSyncSummary } from '../hooks/useSyncSummary';
import DeleteAccountDialog from './DeleteAccountDialog';
import SignOutDialog from './SignOutDialog';

interface AccountCardProps {
  user: User;
}

const AccountCard = ({ user }: AccountCardProps) => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { icon, message } = useSyncSummary();
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <IconTile icon={icon} />
        <View style={styles.words}>
          <Text variant="bodyStrong">{user.email ?? t('account.noEmail')}</Text>
          <Text variant="caption" color="quietText">
            {message}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <PillButton
          small
          tone="neutral"
          label={t('signOut.action')}
          onPress={() => setDialog('signOut')}
        />
        {isSignedIn ? (
          <TextButton
            label={t('deleteAccount.action')}
            onPress={() => setDialog('delete')}
          />
        ) : (
          <PillButton
            small
            label={t('signInAgain')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </View>
      {dialog === 'signOut' && (
        <SignOutDialog user={user} onCancel={closeDialog} />
      )}
      {dialog === 'delete' && (
        <DeleteAccountDialog user={user} onCancel={closeDialog} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

export default AccountCard;
