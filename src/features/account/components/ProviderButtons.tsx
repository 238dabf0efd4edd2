import { useTranslation } from 'react-i18next';
import FieldError from '@components/FieldError';
import PillButton from '@components/PillButton';
import Text from '@components/Text';
import { useAppDispatch } from '@hooks/useStore';
import { signInWithProvider } from '../accountActions';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { useProviders } from '../hooks/useProviders';

const ProviderButtons = () => {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const providers = useProviders();
  const signIn = useAccountRequest();
  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <Text centered variant="caption" color="quietText">
        {t('signIn.or')}
      </Text>
      {providers.map(provider => (
        <PillButton
          key={provider}
          label={t(`signIn.${provider}`)}
          tone={provider === 'apple' ? 'inverse' : 'neutral'}
          disabled={signIn.isBusy}
          onPress={() =>
            signIn.run(() => dispatch(signInWithProvider(provider)))
          }
        />
      ))}
      <FieldError message={signIn.error} />
    </>
  );
};

export default ProviderButtons;
