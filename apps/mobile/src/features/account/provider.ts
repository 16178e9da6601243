import type { Account } from '@/data';

export type Provider = Account['provider'];

export const PROVIDER_NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };

export interface Challenge {
  nonce: string;
  authorizeUrl?: string;
}

export interface Credential {
  provider: Provider;
  idToken: string;
  authorizationCode?: string;
  redirectUri?: string;
}

/** How a platform gets Apple's or Google's word on who the player is. */
export interface Credentials {
  providers: Provider[];
  /** Undefined when the player cancels. In a browser it leaves the page, and `takeReturn` has the answer. */
  request(provider: Provider, challenge: Challenge): Promise<Credential | undefined>;
  takeReturn(): { credential?: Credential; failed: boolean; returnTo: string } | undefined;
  /** Makes the next sign-in ask which account to use. */
  forget(provider: Provider): Promise<void>;
}

export interface ProviderButtonProps {
  provider: Provider;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}
