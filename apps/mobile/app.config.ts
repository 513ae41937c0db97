import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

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

// Reminders are local, but expo-notifications also asks for push.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
