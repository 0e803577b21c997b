import type { Device } from '../device';
import { expoFiles } from './files';
import { expoHaptics } from './haptics';
import { expoLifecycle } from './lifecycle';
import { readLocale } from './locale';
import { createExpoLocation } from './location';
import type { ExpoModules } from './modules';
import { expoNotifier } from './notifier';
import { expoPermissions } from './permissions';
import { expoVoice } from './voice';

type Services = Pick<
  Device,
  | 'system'
  | 'lifecycle'
  | 'newId'
  | 'locale'
  | 'openUrl'
  | 'location'
  | 'permissions'
  | 'notifier'
  | 'haptics'
  | 'voice'
  | 'files'
>;

/** The adapters that every entry point shares, whether on Expo's modules or on doubles of them. */
export function expoDevice(modules: ExpoModules, system: Device['system']): Services {
  const lifecycle = expoLifecycle(modules);
  return {
    system,
    lifecycle,
    newId: () => modules.Crypto.randomUUID(),
    locale: () => readLocale(modules),
    async openUrl(url) {
      await modules.Linking.openURL(url);
    },
    location: createExpoLocation(modules, system, lifecycle),
    permissions: expoPermissions(modules, system),
    notifier: expoNotifier(modules, system),
    haptics: expoHaptics(modules),
    voice: expoVoice(modules),
    files: expoFiles(modules, system),
  };
}
