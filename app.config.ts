import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'com.roadtally.app';
const ASPHALT = '#0D0F12';
const YELLOW = '#FFC933';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const WHY_LOCATION =
  'Roadtally uses your location to time each practice drive and work out its distance, night and highway minutes. Your location stays on this phone.';
const WHY_ALWAYS =
  'With Always, Roadtally notices when a practice drive starts and ends while the app is closed, so you never touch your phone in the car. Your location stays on this phone.';
const WHY_MOTION =
  'Roadtally uses motion activity to tell driving from walking or cycling, so only drives go in your logbook. It stays on this phone.';

const config: ExpoConfig = {
  name: 'Roadtally',
  slug: 'roadtally',
  scheme: 'roadtally',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: ASPHALT,
  primaryColor: YELLOW,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: YELLOW,
    },
    allowBackup: false,
    permissions: [
      // expo-task-manager persists its jobs, which needs this, and does not declare it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Where this is granted, expo-notifications sets exact alarms, so a drive's notification is on time.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
  },
  plugins: [
    // Plugins edit the native projects in reverse order, so the one that removes things stays first.
    './plugins/withLeastAccess',
    './plugins/withShortcuts',
    './plugins/withAccentColour',
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    // With scenes, JavaScript starts only when one connects, so a background launch might record nothing.
    ['expo-build-properties', { ios: { enableSceneSupport: false } }],
    // The app is in English, so it is not mirrored on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 128, backgroundColor: ASPHALT }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: YELLOW }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHY_LOCATION,
        locationAlwaysAndWhenInUsePermission: WHY_ALWAYS,
        locationAlwaysPermission: WHY_ALWAYS,
        motionUsagePermission: WHY_MOTION,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidMotionActivityEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
  ],
  // Compiles our Swift and Kotlin into the app itself, which is where Siri looks for App Shortcuts.
  experiments: { inlineModules: { watchedDirectories: ['plugins/native'] } },
};

export default config;
