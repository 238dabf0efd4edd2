import type {
  Language,
  LatLng,
  ProviderCredential,
  SignInProvider,
} from '@cheap-eats/domain';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

/** Holds the session token. */
export interface SecretStore {
  /** Null when nothing is stored, or what is stored cannot be read. */
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export type LocationFault = 'denied' | 'unavailable';

export interface LocationService {
  /** Shows the system's prompt where it may; a refusal arrives as a fault. */
  watch(
    onPosition: (position: LatLng) => void,
    onFault: (fault: LocationFault) => void,
    options: { mayPrompt: boolean },
  ): Unsubscribe;
}

/** `metered` is mobile data. */
export type ConnectionState = 'offline' | 'metered' | 'unmetered';

export interface Connection {
  /** Reports the present state, then every change. */
  watch(onChange: (state: ConnectionState) => void): Unsubscribe;
}

export interface Clock {
  now(): number;
}

export interface Links {
  open(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  share(text: string): Promise<void>;
}

export interface SocialSignIn {
  /** The providers that this build can use on this phone. */
  providers: SignInProvider[];
  /** Null when the user cancels. */
  signIn(provider: SignInProvider): Promise<ProviderCredential | null>;
}

export interface Phone {
  system: 'ios' | 'android';
  /** Such as "18.4.1". */
  systemVersion: string;
  /** The best of our languages for the phone's settings. */
  language(): Language;
  randomUuid(): string;
}
