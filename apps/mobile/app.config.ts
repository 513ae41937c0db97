import type { ExpoConfig } from 'expo/config';

const NAVY = '#1C2A4E';
const APP_ID = process.env.APP_ID ?? 'app.entitybook';

const config: ExpoConfig = {
  name: 'Entity Book',
  slug: 'entity-book',
  version: '1.0.0',
  scheme: 'entitybook',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en', themeColor: NAVY },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: NAVY }],
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    'react-native-quick-crypto',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
