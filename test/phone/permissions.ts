import type { PermissionResponse, PermissionStatus } from 'expo-location';
import type { Permission } from '../../src/lib/device/permissions';
import type { System } from './system';

const STATUS = { granted: 'granted', askable: 'undetermined', blocked: 'denied' };

/** The permission calls of expo-location and expo-notifications, for one process. */
export function permissionCalls(system: System, onPrompt: () => void) {
  const asked = new Set<Permission>();

  function grantOf(permission: Permission) {
    const { access, manner } = system;
    if (permission !== 'alwaysLocation') return access[permission];
    if (access.location !== 'granted') return access.location;
    // On iOS only the process that asked knows that "always" was refused.
    const forgotten = manner === 'ios' && access.alwaysLocation === 'blocked' && !asked.has(permission);
    return forgotten ? 'askable' : access.alwaysLocation;
  }

  async function read(permission: Permission): Promise<PermissionResponse> {
    const grant = grantOf(permission);
    const status = STATUS[grant] as PermissionStatus;
    return { status, granted: grant === 'granted', canAskAgain: grant !== 'blocked', expires: 'never' };
  }

  function request(permission: Permission): Promise<PermissionResponse> {
    asked.add(permission);
    if (system.access[permission] === 'askable') {
      system.access = { ...system.access, [permission]: system.promptAnswer };
      onPrompt();
      system.changed();
    }
    return read(permission);
  }

  function precision() {
    const precise = system.access.preciseLocation;
    if (system.manner === 'android') return { android: { accuracy: precise ? 'fine' : 'coarse' } } as const;
    return { ios: { scope: 'whenInUse', accuracy: precise ? 'full' : 'reduced' } } as const;
  }

  return {
    Location: {
      getMotionActivityPermissionsAsync: () => read('motion'),
      getForegroundPermissionsAsync: async () => ({ ...(await read('location')), ...precision() }),
      getBackgroundPermissionsAsync: () => read('alwaysLocation'),
      requestMotionActivityPermissionsAsync: () => request('motion'),
      requestForegroundPermissionsAsync: () => request('location'),
      requestBackgroundPermissionsAsync: () => request('alwaysLocation'),
      hasServicesEnabledAsync: async () => system.access.locationServices,
    },
    Notifications: {
      getPermissionsAsync: () => read('notifications'),
      requestPermissionsAsync: () => request('notifications'),
    },
  };
}
