import type { ProviderCredential } from '@cheap-eats/domain';
import type { BuildSettings } from '../buildSettings';

export interface ProviderAdapter {
  isSetUp(settings: BuildSettings): boolean;
  /** Null when the user cancels. */
  signIn(settings: BuildSettings): Promise<ProviderCredential | null>;
}
