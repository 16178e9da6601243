import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ticket Checker',
  slug: 'lottery-ticket-checker',
  scheme: 'ticketchecker',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    infoPlist: { NSCameraUsageDescription: 'The camera photographs your lottery tickets to check them.' },
  },
  android: {
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#12355B',
    },
    permissions: ['android.permission.CAMERA'],
  },
  web: { favicon: './assets/favicon.png', output: 'single', bundler: 'metro' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-secure-store',
    'expo-localization',
    'expo-apple-authentication',
    'expo-local-authentication',
    'expo-iap',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 140, backgroundColor: '#12355B' }],
  ],
};

export default config;
