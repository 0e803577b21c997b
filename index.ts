import { registerRootComponent, requireOptionalNativeModule } from 'expo';
import * as Crypto from 'expo-crypto';
import * as FileSystem from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Localization from 'expo-localization';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import * as Speech from 'expo-speech';
import * as SQLite from 'expo-sqlite';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { lazyRootFor } from './src/components/root/lazyRootFor';
import { createApp } from './src/lib/app/createApp';
import { createSystemClock } from './src/lib/device/clock';
import { expoDevice } from './src/lib/device/expo/device';
import type { ExpoModules } from './src/lib/device/expo/modules';
import { openExpoDatabase } from './src/lib/device/expo/sqlite';

const modules: ExpoModules = {
  AppState,
  Crypto,
  FileSystem,
  Haptics,
  Linking,
  Localization,
  Location,
  Notifications,
  Print,
  Sharing,
  Speech,
  TaskManager,
  VoiceModule: requireOptionalNativeModule('VoiceModule'),
};

// This defines the location tasks. It comes first, since a background wake may render nothing.
const app = createApp({
  ...expoDevice(modules, Platform.OS === 'ios' ? 'ios' : 'android'),
  clock: createSystemClock(requireOptionalNativeModule('UptimeModule')),
  openDatabase: () => openExpoDatabase(SQLite),
});

registerRootComponent(lazyRootFor(app));
