import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Fix } from '../../src/lib/detection/types';
import type { Access } from '../../src/lib/device/permissions';
import { NOTHING_ASKED, type System } from '../../test/phone/system';

export const MEMORY_KEY = 'roadtally-simulator';

/** What survives a reload, apart from the app's own database. */
export interface Memory {
  /** How far the phone's clock is ahead of the computer's, in milliseconds. */
  clockAhead: number;
  /** Whether it keeps real time between drives. */
  clockRuns: boolean;
  access: Access;
  promptAnswer: System['promptAnswer'];
  /** Where the phone is, and when it got there. */
  lastFix: Fix | null;
  drivesPlayed: number;
  /** Simulated time to real time, while a drive plays. */
  speed: number;
  closeAppFirst: boolean;
  width: 320 | 390;
  textScale: number;
  keyboard: boolean;
}

const NEW_PHONE: Memory = {
  clockAhead: 0,
  clockRuns: true,
  access: NOTHING_ASKED,
  promptAnswer: 'granted',
  lastFix: null,
  drivesPlayed: 0,
  speed: 400,
  closeAppFirst: true,
  width: 390,
  textScale: 1,
  keyboard: false,
};

export function openMemory(): StoreApi<Memory> {
  return createStore<Memory>()(persist(() => NEW_PHONE, { name: MEMORY_KEY }));
}
