import type { PermissionResponse } from 'expo-location';
import type { Device } from '../device';
import type { Grant, Permission, Permissions } from '../permissions';
import type { ExpoModules } from './modules';

function grantOf({ granted, canAskAgain }: PermissionResponse): Grant {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export function expoPermissions(modules: ExpoModules, system: Device['system']): Permissions {
  const { AppState, Linking, Location, Notifications } = modules;

  /**
   * iOS asks for "always" once, yet reports it as unasked after a relaunch. A prompt makes the app
   * inactive, so if that does not happen there was none, and Settings is the only way on.
   */
  async function askAlwaysOnIos(): Promise<void> {
    if (grantOf(await Location.getBackgroundPermissionsAsync()) !== 'askable') return;
    let prompted = false;
    const watch = AppState.addEventListener('change', () => (prompted = true));
    const { granted } = await Location.requestBackgroundPermissionsAsync().finally(() => watch.remove());
    if (!granted && !prompted) await Linking.openSettings();
  }

  const prompts: Record<Permission, () => Promise<unknown>> = {
    motion: () => Location.requestMotionActivityPermissionsAsync(),
    location: () => Location.requestForegroundPermissionsAsync(),
    alwaysLocation: system === 'ios' ? askAlwaysOnIos : () => Location.requestBackgroundPermissionsAsync(),
    notifications: () => Notifications.requestPermissionsAsync(),
  };

  return {
    async read() {
      const [motion, location, alwaysLocation, notifications, locationServices] = await Promise.all([
        Location.getMotionActivityPermissionsAsync(),
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Notifications.getPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
      ]);
      return {
        motion: grantOf(motion),
        location: grantOf(location),
        alwaysLocation: grantOf(alwaysLocation),
        notifications: grantOf(notifications),
        preciseLocation: location.ios?.accuracy !== 'reduced' && location.android?.accuracy !== 'coarse',
        locationServices,
      };
    },
    async request(permission) {
      await prompts[permission]();
    },
    openSettings: () => Linking.openSettings(),
    openLocationSwitch: () =>
      system === 'ios'
        ? Linking.openSettings()
        : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
}
