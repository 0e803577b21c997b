import type { Lifecycle } from '../lifecycle';
import type { ExpoModules } from './modules';

export function expoLifecycle({ AppState }: ExpoModules): Lifecycle {
  return {
    isOnScreen: () => AppState.currentState === 'active',
    onChange(listener) {
      const subscription = AppState.addEventListener('change', () => listener());
      return () => subscription.remove();
    },
  };
}
