/** Names the database and the keychain entry. A demo build has its own, so that its data never mixes with real data. */
export const STORAGE_NAME = process.env.EXPO_PUBLIC_DEMO === '1' ? 'lotto-demo' : 'lotto';
