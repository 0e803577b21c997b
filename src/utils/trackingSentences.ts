import type { IconName } from '../components/common/Icon';
import type { Permission } from '../lib/device/permissions';
import type { Decision, Health } from '../lib/tracking/status';
import { counted, type DateFormats } from './format';
import { dayOf, type Day } from './localTime';

/** In the order in which they are asked for. */
export const PERMISSIONS: { permission: Permission; icon: IconName; name: string; why: string }[] = [
  {
    permission: 'motion',
    icon: 'walk-outline',
    name: 'Motion',
    why: 'Helps Roadtally tell a car from a walk or a bike ride.',
  },
  {
    permission: 'location',
    icon: 'navigate-outline',
    name: 'Location',
    why: 'Measures each drive’s distance, night time and highway time. Keep it precise.',
  },
  {
    permission: 'alwaysLocation',
    icon: 'radio-outline',
    name: 'Location all the time',
    why: 'Lets a drive be logged with the app closed and the phone put away. Your location never leaves the phone.',
  },
  {
    permission: 'notifications',
    icon: 'notifications-outline',
    name: 'Notifications',
    why: 'Asks you to review a drive once you’ve parked. Nothing sounds while the car is moving.',
  },
];

export const HEALTH_WORDS: Record<Health, { title: string; detail: string }> = {
  ok: { title: 'Watching for drives', detail: 'Drives are logged by themselves, also with the app closed.' },
  'auto-detect-off': {
    title: 'Auto-detection is off',
    detail: 'Only drives that you start are logged. Tap to turn it on.',
  },
  'services-off': {
    title: 'Location is off on this phone',
    detail: 'Drives can’t be detected. Turn it on in Settings, or use Start Drive.',
  },
  'no-location': {
    title: 'Location isn’t allowed',
    detail: 'Drives can’t be detected. Allow it in Settings, or use Start Drive.',
  },
  approximate: {
    title: 'Location is only approximate',
    detail: 'That is too rough to detect a drive. Turn on precise location in Settings.',
  },
  'only-while-open': {
    title: 'Drives are detected only while the app is open',
    detail: 'Allow location all the time in Settings.',
  },
  'not-running': {
    title: 'Detection couldn’t start',
    detail: 'The phone refused location updates. Check Roadtally in Settings.',
  },
  silent: {
    title: 'Detection has been silent',
    detail: 'Drives may have been missed. See what can stop it.',
  },
  'no-notifications': {
    title: 'Notifications are off',
    detail: 'Drives wait here for review. Allow notifications in Settings.',
  },
  'no-motion': {
    title: 'Motion isn’t allowed',
    detail: 'Drives are detected by speed alone. Allow it in Settings.',
  },
};

const OUTCOMES: Record<Decision['outcome'], string> = {
  logged: 'logged as a drive',
  stopped: 'logged when you pressed Stop',
  'too-brief': 'too short to log',
  'too-near': 'not far enough to log',
  bicycle: 'looked like a bike ride, so you were asked',
  'left-running': 'seemed left running, so you were asked',
  'regular-trip': 'matched a trip you don’t drive, so it was set aside',
  overlap: 'overlapped a saved drive, so you were asked',
};

/** "Tuesday 4:10 pm", or with the date once the weekday alone would be unclear. */
export function momentWords(at: number, offsetMin: number, today: Day, formats: DateFormats): string {
  const day = dayOf(at, offsetMin);
  const thisWeek = today - day > 1 && today - day < 7;
  return `${thisWeek ? formats.weekday(day) : formats.nearDate(day, today)} ${formats.time(at, offsetMin)}`;
}

/** "Tuesday 4:10 pm, 3 minutes: too short to log" */
export function decisionSentence(decision: Decision, today: Day, formats: DateFormats): string {
  const { startAt, offsetMin, durationMin, outcome } = decision;
  return `${momentWords(startAt, offsetMin, today, formats)}, ${counted(Math.floor(durationMin), 'minute')}: ${OUTCOMES[outcome]}`;
}
