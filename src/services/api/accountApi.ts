import type { SignInProvider } from '@cheap-eats/domain';
import type { HttpClient } from './httpClient';

export interface AccountApi {
  listProviders(): Promise<Record<SignInProvider, boolean>>;
}

export const createAccountApi = (http: HttpClient): AccountApi => ({
  listProviders: () => http.request('GET', '/auth/providers'),
});
