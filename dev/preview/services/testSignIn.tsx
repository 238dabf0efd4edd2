import type { ProviderCredential, SignInProvider } from '@cheap-eats/domain';
import { createHttpClient } from '@services/api/httpClient';
import type { SocialSignIn } from '@services/device';
import { createRoot } from 'react-dom/client';
import AccountChooser from '../views/AccountChooser.tsx';

const issuer = createHttpClient('/issuer');

function chooseAccount(provider: SignInProvider) {
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  return new Promise<string | null>(resolve =>
    root.render(<AccountChooser provider={provider} onDone={resolve} />),
  ).finally(() => {
    root.unmount();
    host.remove();
  });
}

/** Stands in for Apple's and Google's sheets, with tokens from the test issuer. */
export const testSignIn: SocialSignIn = {
  providers: ['apple', 'google'],
  async signIn(provider) {
    const email = await chooseAccount(provider);
    return email === null
      ? null
      : issuer.request<ProviderCredential>('POST', `/credentials/${provider}`, {
          body: { email },
        });
  },
};
