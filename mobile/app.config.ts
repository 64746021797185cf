import type { ExpoConfig } from 'expo/config';
import englishStrings from './assets/locales/en.json';

const APPLICATION_ID = 'app.dogear.planner';
const LOCALES = ['en', 'de', 'es', 'fr', 'it', 'pl', 'pt-BR'];
const PRIMARY_COLOR = '#2F6650';
const LIGHT_BACKGROUND_COLOR = '#F6F1E7';
const DARK_BACKGROUND_COLOR = '#171613';
const ANDROID_MAPS_KEY = process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;

const config: ExpoConfig = {
  name: 'Dogear',
  slug: 'dogear',
  scheme: 'dogear',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  primaryColor: PRIMARY_COLOR,
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./assets/locales/${locale}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The app never requests the camera, microphone or motion. Linked modules reference those APIs,
    // and App Store Connect rejects a binary that lacks their purpose strings.
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...englishStrings.ios },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: LIGHT_BACKGROUND_COLOR,
    },
    // Without an exact alarm permission, a reminder can fire up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-audio', { recordAudioAndroid: false, enableBackgroundPlayback: false }],
    'expo-font',
    'expo-image-picker',
    ['expo-localization', { supportedLocales: LOCALES }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: PRIMARY_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    'expo-sqlite',
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
  ],
};

export default config;
