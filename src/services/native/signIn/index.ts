import type { SignInProvider } from '@cheap-eats/domain';
import type { SocialSignIn } from '../../device';
import type { BuildSettings } from '../buildSettings';
import { apple } from './apple';
import { google } from './google';

const adapters = { apple, google };
const providers: SignInProvider[] = ['apple', 'google'];

export const createSocialSignIn = (settings: BuildSettings): SocialSignIn => ({
  providers: providers.filter(name => adapters[name].isSetUp(settings)),
  signIn: provider => adapters[provider].signIn(settings),
});
