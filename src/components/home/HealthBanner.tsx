import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApp } from '../../hooks/useApp';
import { useAskPermission } from '../../hooks/useAskPermission';
import { useCommand } from '../../hooks/useCommand';
import { useSnapshot } from '../../hooks/useSnapshot';
import { setPreferences } from '../../lib/logbook/settings';
import type { Health } from '../../lib/tracking/status';
import { HEALTH_WORDS } from '../../utils/trackingSentences';
import { Banner, type BannerProps } from '../common/Banner';

/** Names what stands in detection's way, and opens the fix. Red means that drives are being missed. */
export function HealthBanner(): ReactNode {
  const health = useSnapshot(({ tracking }) => tracking.health);
  const { openSettings, openLocationSwitch } = useApp().device.permissions;
  const ask = useAskPermission();
  const run = useCommand();
  if (health === 'ok') return null;

  const banners: Record<Exclude<Health, 'ok'>, Omit<BannerProps, 'title'>> = {
    'auto-detect-off': {
      icon: 'pause-circle-outline',
      onPress: () => run(setPreferences({ autoDetect: true })),
    },
    'services-off': { icon: 'location-outline', tone: 'danger', onPress: openLocationSwitch },
    'no-location': { icon: 'navigate-outline', tone: 'danger', onPress: () => ask('location') },
    approximate: { icon: 'locate-outline', tone: 'danger', onPress: openSettings },
    'only-while-open': { icon: 'radio-outline', tone: 'danger', onPress: () => ask('alwaysLocation') },
    'not-running': { icon: 'warning-outline', tone: 'danger', onPress: openSettings },
    silent: {
      icon: 'warning-outline',
      tone: 'danger',
      onPress: () => router.navigate('/settings/detection'),
    },
    'no-notifications': { icon: 'notifications-off-outline', onPress: () => ask('notifications') },
    'no-motion': { icon: 'walk-outline', onPress: () => ask('motion') },
  };
  return <Banner {...HEALTH_WORDS[health]} {...banners[health]} />;
}
