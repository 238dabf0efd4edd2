import type { SignInProvider } from '@cheap-eats/domain';
import { useEffect, useState } from 'react';
import { selectIsOnline } from '@features/device';
import { useServices } from '@hooks/useServices';
import { useAppSelector } from '@hooks/useStore';

/** The providers that both this phone and the server have set up. */
export function useProviders(): SignInProvider[] {
  const { accountApi, socialSignIn } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [onServer, setOnServer] = useState<Record<SignInProvider, boolean>>();

  useEffect(() => {
    if (isOnline) {
      // With no answer only e-mail is offered, and that form explains the outage.
      accountApi.listProviders().then(setOnServer, () => {});
    }
  }, [accountApi, isOnline]);

  return socialSignIn.providers.filter(provider => onServer?.[provider]);
}
