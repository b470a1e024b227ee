import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import { firebasePackages, hasFirebase, servicesFiles } from './firebase.config';

const APP_ID = 'app.cryptonews';
const BLUE = '#2563EB';

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  ...firebasePackages,
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Crypto News',
  slug: 'crypto-news',
  scheme: 'cryptonews',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: servicesFiles.ios,
    // Trades may exist only on this phone, so they belong in its backups.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: servicesFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
    // The template and some libraries ask for these, and we use none.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  extra: { hasFirebase },
  plugins: [
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
    'expo-background-task',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    // Right-to-left is allowed by default. This plugin's `supportsRTL` would reset the direction to
    // the phone's on every load, undoing the language chosen in the app.
    ['expo-localization', { supportedLocales: ['en', 'ru', 'de', 'es', 'ar'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: BLUE,
        dark: { backgroundColor: '#1E3A8A' },
      },
    ],
  ],
};

// Android's default of 6 MB is too little for a long ledger and offline articles.
export default withGradleProperties(config, (project) => {
  project.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    project.modResults,
    'AsyncStorage_db_size_in_MB',
    '200',
  );
  return project;
});
