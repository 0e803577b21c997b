import type { Clock } from '../clock';
import type { Device } from '../device';
import { expoHaptics } from './haptics';
import { expoLifecycle } from './lifecycle';
import { readLocale } from './locale';
import { expoLocation } from './location';
import type { ExpoModules } from './modules';
import { expoNotifier } from './notifier';
import { expoPermissions } from './permissions';
import { openExpoDatabase } from './sqlite';

export function expoDevice(modules: ExpoModules, system: Device['system'], clock: Clock): Device {
  const lifecycle = expoLifecycle(modules);
  return {
    system,
    clock,
    lifecycle,
    newId: () => modules.Crypto.randomUUID(),
    locale: () => readLocale(modules),
    openDatabase: () => openExpoDatabase(modules.SQLite),
    async openUrl(url) {
      await modules.Linking.openURL(url);
    },
    location: expoLocation(modules, system, lifecycle),
    permissions: expoPermissions(modules),
    notifier: expoNotifier(modules, system),
    haptics: expoHaptics(modules),
  };
}
