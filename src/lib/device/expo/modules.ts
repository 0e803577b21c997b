import type * as Crypto from 'expo-crypto';
import type * as FileSystem from 'expo-file-system';
import type * as Haptics from 'expo-haptics';
import type * as Linking from 'expo-linking';
import type * as Localization from 'expo-localization';
import type * as Location from 'expo-location';
import type * as Notifications from 'expo-notifications';
import type * as Print from 'expo-print';
import type * as Sharing from 'expo-sharing';
import type * as Speech from 'expo-speech';
import type * as TaskManager from 'expo-task-manager';
import type { AppState } from 'react-native';
import type { Voice } from '../voice';

/** Our own, from plugins/native. */
export interface VoiceModule extends Pick<Voice, 'takeRequest' | 'keepProgress'> {
  addListener(event: 'onVoiceRequest', listener: () => void): { remove(): void };
}

/** The parts of Expo and React Native that the adapters use. The entry point hands them in. */
export interface ExpoModules {
  AppState: Pick<AppState, 'currentState' | 'addEventListener'>;
  Crypto: Pick<typeof Crypto, 'randomUUID'>;
  FileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;
  Haptics: Pick<typeof Haptics, 'NotificationFeedbackType' | 'notificationAsync'>;
  Linking: Pick<typeof Linking, 'openSettings' | 'openURL' | 'sendIntent'>;
  Localization: Pick<typeof Localization, 'getCalendars' | 'getLocales'>;
  Location: Pick<
    typeof Location,
    | 'Accuracy'
    | 'getBackgroundPermissionsAsync'
    | 'getForegroundPermissionsAsync'
    | 'getMotionActivityPermissionsAsync'
    | 'hasServicesEnabledAsync'
    | 'hasStartedLocationUpdatesAsync'
    | 'requestBackgroundPermissionsAsync'
    | 'requestForegroundPermissionsAsync'
    | 'requestMotionActivityPermissionsAsync'
    | 'startLocationUpdatesAsync'
    | 'stopLocationUpdatesAsync'
    | 'watchMotionActivityAsync'
  >;
  Notifications: Pick<
    typeof Notifications,
    | 'AndroidImportance'
    | 'SchedulableTriggerInputTypes'
    | 'addNotificationResponseReceivedListener'
    | 'cancelAllScheduledNotificationsAsync'
    | 'cancelScheduledNotificationAsync'
    | 'clearLastNotificationResponse'
    | 'dismissAllNotificationsAsync'
    | 'dismissNotificationAsync'
    | 'getAllScheduledNotificationsAsync'
    | 'getLastNotificationResponse'
    | 'getPermissionsAsync'
    | 'getPresentedNotificationsAsync'
    | 'requestPermissionsAsync'
    | 'scheduleNotificationAsync'
    | 'setNotificationChannelAsync'
    | 'setNotificationHandler'
  >;
  Print: Pick<typeof Print, 'printToFileAsync'>;
  Sharing: Pick<typeof Sharing, 'isAvailableAsync' | 'shareAsync'>;
  Speech: Pick<typeof Speech, 'speak'>;
  TaskManager: Pick<typeof TaskManager, 'defineTask'>;
  /** Null in a build that left it out, which must still detect drives. */
  VoiceModule: VoiceModule | null;
}
