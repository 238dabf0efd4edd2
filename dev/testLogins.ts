import type { SignInProvider } from '@cheap-eats/domain';

/** The accounts on the previewed phone. Only the test issuer vouches for them. */
export const TEST_LOGINS: Record<SignInProvider, string[]> = {
  apple: ['hana@example.com', 'leo@example.com'],
  google: ['ken@example.com', 'mia@example.com'],
};
