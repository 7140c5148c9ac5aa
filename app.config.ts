import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.tallyfive';

// Expo sets NODE_ENV to `production` for a release. Such a build would stop at launch (index.tsx).
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (process.env.NODE_ENV === 'production' && !/^\s*https:\/\/\S/i.test(apiUrl)) {
  throw new Error(`A release build needs an https EXPO_PUBLIC_API_URL, received "${apiUrl}".`);
}

// Expo evaluates this file without its TypeScript imports, so these repeat src/theme/palettes.ts.
// test/native/appConfig.test.ts keeps them equal.
const colors = { lightScreen: '#F6F8FA', darkScreen: '#000000', accentFill: '#0074E8' };

/** Permissions that the app does not use, by the template or library that declares them. */
const blockedPermissions = [
  // Expo's template, expo-file-system and expo-network
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  // expo-audio, which the app calls on iOS only
  'android.permission.MODIFY_AUDIO_SETTINGS',
  // androidx.biometric, through expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Firebase Messaging and Install Referrer, through expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Tallyfive',
  slug: 'tallyfive',
  scheme: 'tallyfive',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: colors.accentFill,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      // A themed icon uses only the alpha channel.
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    // The server holds the history. A restored queue or cache would be out of date.
    allowBackup: false,
    blockedPermissions,
  },
  plugins: [
    './plugins/withoutPushEntitlement',
    './plugins/withCameraXVersion',
    'expo-router',
    [
      'expo-build-properties',
      // Frame processors use Android's HardwareBuffer, which needs API level 26.
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 140,
        backgroundColor: colors.lightScreen,
        dark: { image: './assets/splash-dark.png', backgroundColor: colors.darkScreen },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission:
          'Tallyfive uses the camera to count your workout. The video never leaves your phone.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['react-native-vision-camera', { enableLocation: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // The text is English, so the layout must not mirror on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.accentFill }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
