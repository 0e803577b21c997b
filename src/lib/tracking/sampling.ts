import type { Sampling } from '../device/locationSource';
import type { Draft } from '../storage/draft';
import type { Situation } from './situation';

/** A drive under way is followed to its end, even if auto-detection is turned off meanwhile. */
export function wantsLocation(draft: Draft): boolean {
  const { onboarded, autoDetect } = draft.read('settings');
  return onboarded && (autoDetect || draft.read('tracker').recording !== null);
}

/**
 * `unchanged` is for when location cannot be had. A registration that is left alone can resume by itself
 * once it can, whereas one that is stopped or renewed meanwhile stays dead until the app is opened.
 */
export function samplingFor({ draft, device, access, outlook }: Situation): Sampling | 'off' | 'unchanged' {
  if (!wantsLocation(draft)) return 'off';
  if (!access.locationServices || access.location !== 'granted') return 'unchanged';
  const { recording } = draft.read('tracker');
  if (outlook.wantsDenseFixes) return 'dense';
  const mayWatch = access.alwaysLocation === 'granted' || device.lifecycle.isOnScreen() || recording;
  return mayWatch ? 'resting' : 'off';
}
