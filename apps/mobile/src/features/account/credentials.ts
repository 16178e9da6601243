import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as Apple from 'expo-apple-authentication';
import { Platform } from 'react-native';
import type { Credential, Credentials, Provider } from './provider';

const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

const USABLE: Record<Provider, boolean> = {
  apple: Platform.OS === 'ios',
  google: Boolean(webClientId && (iosClientId || Platform.OS !== 'ios')),
};

function google(): typeof GoogleSignin {
  GoogleSignin.configure({ webClientId, iosClientId });
  return GoogleSignin;
}

async function askApple(nonce: string): Promise<Credential | undefined> {
  try {
    const { identityToken, authorizationCode } = await Apple.signInAsync({ nonce, requestedScopes: [] });
    if (!identityToken) throw new Error('Apple gave no identity token');
    return { provider: 'apple', idToken: identityToken, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
}

async function askGoogle(): Promise<Credential | undefined> {
  const client = google();
  await client.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const answer = await client.signIn();
  if (answer.type === 'cancelled') return undefined;
  if (!answer.data.idToken) throw new Error('Google gave no identity token');
  return { provider: 'google', idToken: answer.data.idToken };
}

export const credentials: Credentials = {
  providers: (['apple', 'google'] as const).filter((provider) => USABLE[provider]),
  request: (provider, { nonce }) => (provider === 'apple' ? askApple(nonce) : askGoogle()),
  takeReturn: () => undefined,
  async forget(provider) {
    if (provider === 'google') await google().signOut();
  },
};
