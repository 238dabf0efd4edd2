import Soup from 'lucide-react-native/icons/soup';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import Screen from '@components/Screen';
import ScreenHeader from '@components/ScreenHeader';
import StateMessage from '@components/StateMessage';

const CrashScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('appName')} />
      <StateMessage
        icon={Soup}
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
};

export default CrashScreen;
