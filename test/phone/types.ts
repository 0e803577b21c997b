import type { Command } from '../../src/lib/app/command';
import type { App } from '../../src/lib/app/createApp';
import type { Snapshot } from '../../src/lib/app/publisher';
import type { Activity, Fix } from '../../src/lib/detection/types';
import type { Device } from '../../src/lib/device/device';
import type { Locale } from '../../src/lib/device/locale';
import type { Access } from '../../src/lib/device/permissions';
import type { SqlDriver } from '../../src/lib/storage/driver';
import type { Assistant } from './assistant';
import type { DiskState } from './disk';
import type { FileStore } from './files';
import type { Shown } from './notifications';
import type { Manner, System } from './system';

export interface PhoneOptions {
  /** It stays open while processes come and go. */
  database: SqlDriver;
  manner?: Manner;
  timeZone?: string;
  locale?: Locale;
  startAt?: number;
  /** Everything is granted unless it says otherwise. */
  access?: Partial<Access>;
  /** Services that replace the double's own in each process. */
  overrides?: Partial<Device>;
  /** Runs before each call to location, notifications or the database. It may throw, or kill the app. */
  beforeCall?(name: string, args: unknown[]): void;
}

export interface Phone {
  /** The running app. Null while it has no process. */
  readonly app: App | null;
  readonly onScreen: boolean;
  /** Brings the app to the screen, launching it if need be, and sends what its root would. */
  open(): Promise<App>;
  background(): Promise<void>;
  /** Ends the process, as the system does to free memory. Location can launch it again. */
  kill(): void;
  /** The user swipes the app away. On iOS it then stays dead until it is opened. */
  forceQuit(): void;
  reboot(offFor?: number): Promise<void>;
  /** Installs a new version of the app over the old. */
  update(): void;
  /** Sends a command to the running app. */
  send<Result>(command: Command<Result>): Promise<Result>;
  /** What screens would show. The app must have been opened. */
  snapshot(): Snapshot;

  readonly now: number;
  /** Lets time pass. Scheduled notifications fire. */
  wait(duration: number): Promise<void>;
  /** Changes what the clock says, with no time passing. */
  setClock(at: number): Promise<void>;

  /** Offers fixes one by one, with the activities among them. The clock follows the latest time seen. */
  feed(fixes: readonly Fix[], activities?: readonly Activity[]): Promise<void>;
  /** Offers fixes as one batch. With none, each task gets a location error. */
  deliver(fixes: readonly Fix[]): Promise<void>;
  /** What the app is asking of the GPS. */
  readonly sampling: 'off' | 'resting' | 'dense';
  readonly denseGpsMin: number;

  readonly tray: Shown[];
  /** Every notification that has shown, oldest first. */
  readonly shown: readonly Shown[];
  readonly scheduledIds: string[];
  /** Taps a notification, which opens the app. */
  tap(id: string): Promise<App>;
  dismiss(id: string): void;

  readonly access: Access;
  /** Changes permissions, as the system's Settings app does. The app finds out when it next looks. */
  setAccess(change: Partial<Access>): void;
  answerPrompts(answer: System['promptAnswer']): void;

  readonly disk: DiskState;
  setDisk(state: DiskState): Promise<void>;

  readonly assistant: Assistant;
  readonly files: FileStore;
  readonly vibrations: readonly string[];
  /** The app's page in Settings is "app-settings:". */
  readonly openedLinks: readonly string[];
  /** Calls back after anything here changes. Returns its unsubscribe. */
  subscribe(listener: () => void): () => void;
}
