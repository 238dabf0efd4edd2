import { signInCodeSchema } from '@cheap-eats/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StackProps } from '@app/navigation/routes';
import { fonts, spacing, typography } from '@app/theme';
import IconButton from '@components/IconButton';
import PillButton from '@components/PillButton';
import TextField from '@components/TextField';
import { useAppDispatch } from '@hooks/useStore';
import { signInWithCode } from '../accountActions';
import ResendCode from '../components/ResendCode';
import SignInLayout from '../components/SignInLayout';
import { useAccountRequest } from '../hooks/useAccountRequest';

/** The Sign in screen under it closes both once the code is accepted. */
const SignInCodeScreen = ({ navigation, route }: StackProps<'SignInCode'>) => {
  const { email } = route.params;
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const request = useAccountRequest();

  const verify = (text: string) =>
    request.run(() =>
      dispatch(signInWithCode(email, signInCodeSchema.parse(text))),
    );

  function type(text: string) {
    setTyped(text);
    request.clearError();
    const code = signInCodeSchema.safeParse(text).data;
    // A space added to a wrong code must not use up another try.
    if (code && code !== signInCodeSchema.safeParse(typed).data) {
      verify(code);
    }
  }

  return (
    <SignInLayout
      title={t('code.title')}
      body={t('code.body', { email })}
      exit={
        <IconButton
          icon={ChevronLeft}
          label={t('common:back')}
          tone="translucent"
          onPress={navigation.goBack}
        />
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('code.label')}
        value={typed}
        error={request.error}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onChangeText={type}
        onSubmitEditing={() => verify(typed)}
        style={styles.code}
      />
      <PillButton
        label={t('code.submit')}
        busy={request.isBusy}
        onPress={() => verify(typed)}
      />
      <ResendCode email={email} onSent={() => type('')} />
    </SignInLayout>
  );
};

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.heading,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});

export default SignInCodeScreen;
