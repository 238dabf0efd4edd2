import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@app/theme';
import FieldError from '@components/FieldError';
import PillButton from '@components/PillButton';
import Text from '@components/Text';
import { useLanguage } from '@hooks/useLanguage';
import { useServices } from '@hooks/useServices';
import { notify } from '@utils/notify';
import { useAccountRequest } from '../hooks/useAccountRequest';
import { useCountdown } from '../hooks/useCountdown';

/** Slow mail would otherwise let an impatient thumb use up the hour's five codes. */
const PAUSE_SECONDS = 30;

interface ResendCodeProps {
  email: string;
  onSent: () => void;
}

const ResendCode = ({ email, onSent }: ResendCodeProps) => {
  const { t } = useTranslation('account');
  const { accountApi } = useServices();
  const language = useLanguage();
  const request = useAccountRequest();
  const { secondsLeft, restart } = useCountdown(PAUSE_SECONDS);

  const resend = () =>
    request.run(async () => {
      await accountApi.requestCode(email, language);
      restart();
      notify(t('code.resent'));
      onSent();
    });

  return (
    <View style={styles.resend}>
      {secondsLeft > 0 ? (
        <Text centered variant="caption" color="quietText">
          {t('code.resendIn', { seconds: secondsLeft })}
        </Text>
      ) : (
        <PillButton
          small
          tone="link"
          label={t('code.resend')}
          busy={request.isBusy}
          onPress={resend}
        />
      )}
      <FieldError message={request.error} />
    </View>
  );
};

const styles = StyleSheet.create({
  resend: { justifyContent: 'center', minHeight: TOUCH_TARGET },
});

export default ResendCode;
