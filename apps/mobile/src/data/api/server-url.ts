import { Platform } from 'react-native';

const address =
  process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? globalThis.location?.origin : undefined);

/** Undefined in a build with no backend. */
export const SERVER_URL: string | undefined = address?.replace(/\/+$/, '');
