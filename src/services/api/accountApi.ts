import type {
  Badge,
  Language,
  MealEdit,
  MealLog,
  NewMeal,
  ProviderCredential,
  SavedState,
  Session,
  SignInProvider,
  Timestamp,
} from '@cheap-eats/domain';
import type { HttpClient } from './httpClient';

const LIST_TIMEOUT_MS = 60_000;

/** One signed-in user's data. Every write is safe to repeat. */
export interface SessionApi {
  readSaved(): Promise<SavedState>;
  save(restaurantId: string, savedAt: Timestamp): Promise<void>;
  unsave(restaurantId: string, at: Timestamp): Promise<void>;
  listMeals(): Promise<MealLog[]>;
  addMeal(meal: NewMeal): Promise<MealLog>;
  editMeal(id: string, edit: MealEdit): Promise<MealLog>;
  deleteMeal(id: string): Promise<void>;
  listBadges(): Promise<Badge[]>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** Every call rejects only with an `ApiError`. */
export interface AccountApi {
  listProviders(): Promise<Record<SignInProvider, boolean>>;
  requestCode(email: string, language: Language): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  signInWith(
    provider: SignInProvider,
    credential: ProviderCredential,
  ): Promise<Session>;
  withToken(token: string): SessionApi;
}

const savedPath = (restaurantId: string) =>
  `/saved/${encodeURIComponent(restaurantId)}`;

function createSessionApi(http: HttpClient, token: string): SessionApi {
  const call: HttpClient['request'] = (method, path, options) =>
    http.request(method, path, { ...options, token });
  return {
    readSaved: () =>
      call('GET', '/saved/state', { timeoutMs: LIST_TIMEOUT_MS }),
    save: (id, savedAt) => call('PUT', savedPath(id), { body: { savedAt } }),
    unsave: (id, at) =>
      call('DELETE', `${savedPath(id)}?at=${encodeURIComponent(at)}`),
    listMeals: () => call('GET', '/meals', { timeoutMs: LIST_TIMEOUT_MS }),
    addMeal: body => call('POST', '/meals', { body }),
    editMeal: (id, body) => call('PATCH', `/meals/${id}`, { body }),
    deleteMeal: id => call('DELETE', `/meals/${id}`),
    listBadges: () => call('GET', '/badges'),
    signOut: () => call('DELETE', '/auth/session'),
    deleteAccount: () => call('DELETE', '/account'),
  };
}

export const createAccountApi = (http: HttpClient): AccountApi => ({
  listProviders: () => http.request('GET', '/auth/providers'),
  requestCode: (email, language) =>
    http.request('POST', '/auth/otp/request', { body: { email, language } }),
  verifyCode: (email, code) =>
    http.request('POST', '/auth/otp/verify', { body: { email, code } }),
  signInWith: (provider, body) =>
    http.request('POST', `/auth/${provider}`, { body }),
  withToken: token => createSessionApi(http, token),
});
