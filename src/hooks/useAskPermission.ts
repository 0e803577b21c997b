import type { Permission } from '../lib/device/permissions';
import { comeToForeground } from '../lib/tracking/commands';
import { useApp } from './useApp';
import { useCommand } from './useCommand';
import { useSnapshot } from './useSnapshot';

/** Shows the system's prompt while it still will, and otherwise opens its Settings app. */
export function useAskPermission(): (permission: Permission) => Promise<void> {
  const { permissions } = useApp().device;
  const access = useSnapshot(({ tracking }) => tracking.access);
  const run = useCommand();
  return async (permission) => {
    if (access[permission] !== 'askable') return permissions.openSettings();
    await permissions.request(permission);
    await run(comeToForeground());
  };
}
