import type { AccountApi } from './api/accountApi';
import type { CatalogApi } from './api/catalogApi';
import type {
  Clock,
  Connection,
  KeyValueStore,
  Links,
  LocationService,
  Phone,
  SecretStore,
  SocialSignIn,
} from './device';
import type { Files } from './files';
import type { Views } from './views';

/** All that the app needs from outside. An entry point hands it in. */
export interface Services {
  catalogApi: CatalogApi;
  accountApi: AccountApi;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  files: Files;
  location: LocationService;
  connection: Connection;
  clock: Clock;
  links: Links;
  socialSignIn: SocialSignIn;
  phone: Phone;
  views: Views;
}
