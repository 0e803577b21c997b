import type { SqlDriver } from '../storage/driver';
import type { Clock } from './clock';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Lifecycle } from './lifecycle';
import type { Locale } from './locale';
import type { LocationSource } from './locationSource';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { Voice } from './voice';

/** Everything that the app needs from the phone. Each entry point builds one and hands it in. */
export interface Device {
  system: 'ios' | 'android';
  clock: Clock;
  newId(): string;
  locale(): Locale;
  openDatabase(): Promise<SqlDriver>;
  /** Opens a page in the browser. */
  openUrl(url: string): Promise<void>;
  lifecycle: Lifecycle;
  location: LocationSource;
  permissions: Permissions;
  notifier: Notifier;
  haptics: Haptics;
  voice: Voice;
  files: Files;
}
