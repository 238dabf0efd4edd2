import { emailSchema } from '@cheap-eats/domain';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StackProps } from '@app/navigation/routes';
import IconButton from '@components/IconButton';
import PillButton from '@components/PillButton';
import TextField from '@components/TextField';
import { useLanguage } from '@hooks/useLanguage';
import { useServices } from '@hooks/useServices';
import { useAppSelector } from '@hooks/useStore';
import { selectAccountUser } from '../accountSlice';
import ProviderButtons from '../components/ProviderButtons';
import SignInLayout from '../components/SignInLayout';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { useLeaveOnceSignedIn } from '../hooks/useLeaveOnceSignedIn';

const SignInScreen = ({ navigation, route }: StackProps<'SignIn'>) => {
  const { t } = useTranslation(['account', 'common']);
  const { accountApi } = useServices();
  const language = useLanguage();
  const lastUser = useAppSelector(selectAccountUser);
  const [typed, setTyped] = useState(lastUser?.email ?? '');
  const request = useAccountRequest();
  useLeaveOnceSignedIn({ navigation, route });

  function type(text: string) {
    setTyped(text);
    request.clearError();
  }

  const sendCode = () =>
    request.run(async () => {
      const email = emailSchema.parse(typed);
      await accountApi.requestCode(email, language);
      // On a slow line the user may have closed the screen by now.
      if (navigation.isFocused()) {
        navigation.navigate('SignInCode', { email });
      }
    });

  return (
    <SignInLayout
      title={t('signIn.title')}
      body={t('signIn.body')}
      exit={
        <IconButton
          icon={X}
          label={t('common:close')}
          tone="translucent"
          onPress={navigation.goBack}
          style={styles.close}
        />
      }
    >
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        value={typed}
        error={request.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={type}
        onSubmitEditing={sendCode}
      />
      <PillButton
        label={t('signIn.send')}
        busy={request.isBusy}
        onPress={sendCode}
      />
      <ProviderButtons />
    </SignInLayout>
  );
};

const styles = StyleSheet.create({
  close: { alignSelf: 'flex-end' },
});

export default SignInScreen;
