import { useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { StorageWarning } from '@features/device';
import { BadgeAnnouncer } from '@features/meals';
import type { Services } from '@services/Services';
import CrashScreen from './CrashScreen';
import { launch } from './launch';
import RootStack from './navigation/RootStack';
import Providers from './Providers';
import type { AppStore } from './store';

interface RootProps {
  services: Services;
}

const Root = ({ services }: RootProps) => {
  const [store, setStore] = useState<AppStore>();

  useLayoutEffect(() => {
    const app = launch(services);
    setStore(app.store);
    return app.stop;
  }, [services]);

  if (!store) {
    return null;
  }
  return (
    <Providers services={services} store={store}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <RootStack />
        <BadgeAnnouncer />
        <StorageWarning />
      </ErrorBoundary>
    </Providers>
  );
};

export default Root;
