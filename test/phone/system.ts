import type { Access } from '../../src/lib/device/permissions';

/** `plain` delivers every fix and activity while the app asks for any. The others act as that system does. */
export const MANNERS = ['plain', 'ios', 'android'] as const;

export type Manner = (typeof MANNERS)[number];

/** What the parts of the phone share. It outlives the app's process. */
export interface System {
  manner: Manner;
  now: number;
  access: Access;
  /** How the user answers a permission prompt. */
  promptAnswer: 'granted' | 'blocked';
  onScreen: boolean;
  /** Tells subscribers that something they may be showing has changed. */
  changed(): void;
}

export const FULL_ACCESS: Access = {
  motion: 'granted',
  location: 'granted',
  alwaysLocation: 'granted',
  notifications: 'granted',
  preciseLocation: true,
  locationServices: true,
};

export const NOTHING_ASKED: Access = {
  ...FULL_ACCESS,
  motion: 'askable',
  location: 'askable',
  alwaysLocation: 'askable',
  notifications: 'askable',
};

export function allowsAlways({ access }: System): boolean {
  return access.location === 'granted' && access.alwaysLocation === 'granted';
}

export function nativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
