import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ticket Checker',
  slug: 'lottery-ticket-checker',
  scheme: 'ticketchecker',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    infoPlist: { NSCameraUsageDescription: 'The camera photographs your lottery tickets to check them.' },
  },
  android: { permissions: ['android.permission.CAMERA'] },
  web: { output: 'single', bundler: 'metro' },
  plugins: ['expo-router', 'expo-sqlite', 'expo-secure-store', 'expo-localization'],
};

export default config;
