import type { PermissionResponse } from 'expo-location';
import type { Grant, Permission, Permissions } from '../permissions';
import type { ExpoModules } from './modules';

function grantOf({ granted, canAskAgain }: PermissionResponse): Grant {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export function expoPermissions({ Location, Notifications, Linking }: ExpoModules): Permissions {
  const prompts: Record<Permission, () => Promise<unknown>> = {
    motion: () => Location.requestMotionActivityPermissionsAsync(),
    location: () => Location.requestForegroundPermissionsAsync(),
    alwaysLocation: () => Location.requestBackgroundPermissionsAsync(),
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
  };
}
