import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import Toast from '@components/Toast';
import { ServicesContext } from '@hooks/useServices';
import type { Services } from '@services/Services';
import Translations from './i18n/Translations';
import type { AppStore } from './store';
import { ThemeContext, themes } from './theme';

interface ProvidersProps {
  services: Services;
  store: AppStore;
  children: ReactNode;
}

const Providers = ({ services, store, children }: ProvidersProps) => {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <Translations>
          <ThemeContext value={theme}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                {children}
                <FlashMessage
                  position="bottom"
                  hideOnPress={false}
                  MessageComponent={Toast}
                />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeContext>
        </Translations>
      </StoreProvider>
    </ServicesContext>
  );
};

export default Providers;
