import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SectionTitle from '@components/SectionTitle';
import { selectAccountUser } from '@features/account';
import { useAppSelector } from '@hooks/useStore';
import AccountCard from './AccountCard';
import SignInInvitation from './SignInInvitation';

const AccountSection = () => {
  const { t } = useTranslation('sync');
  const user = useAppSelector(selectAccountUser);
  return (
    <View>
      <SectionTitle>{t('account.title')}</SectionTitle>
      {user ? <AccountCard user={user} /> : <SignInInvitation />}
    </View>
  );
};

export default AccountSection;
