import { useTranslation } from 'react-i18next';
import FieldError from '@components/FieldError';
import PillButton from '@components/PillButton';
import Text from '@components/Text';
import { useServices } from '@hooks/useServices';
import { useAppDispatch } from '@hooks/useStore';
import { signInWithProvider } from '../accountActions';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { useProviders } from '../hooks/useProviders';
import GoogleMark from './GoogleMark';

const ProviderButtons = () => {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { AppleButton } = useServices().views;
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
      {providers.map(provider => {
        const isApple = provider === 'apple';
        const start = () =>
          signIn.run(() => dispatch(signInWithProvider(provider)));
        return isApple && AppleButton ? (
          <AppleButton key={provider} onPress={start} />
        ) : (
          <PillButton
            key={provider}
            label={t(`signIn.${provider}`)}
            tone={isApple ? 'inverse' : 'neutral'}
            icon={isApple ? undefined : GoogleMark}
            disabled={signIn.isBusy}
            onPress={start}
          />
        );
      })}
      <FieldError message={signIn.error} />
    </>
  );
};

export default ProviderButtons;
