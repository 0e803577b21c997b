import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BackupBanner } from '../../src/components/backup/BackupBanner';
import { Badge } from '../../src/components/common/Badge';
import { Banner } from '../../src/components/common/Banner';
import { Button } from '../../src/components/common/Button';
import { Screen } from '../../src/components/common/Screen';
import { TabHeader } from '../../src/components/common/ScreenHeader';
import { Touchable } from '../../src/components/common/Touchable';
import { HealthBanner } from '../../src/components/home/HealthBanner';
import { LiveDriveCard } from '../../src/components/home/LiveDriveCard';
import { RecentDrives } from '../../src/components/home/RecentDrives';
import { Rings } from '../../src/components/home/Rings';
import { StorageBanner } from '../../src/components/home/StorageBanner';
import { PendingBanners, UncheckedBanner } from '../../src/components/home/WaitingBanners';
import { useCommand } from '../../src/hooks/useCommand';
import { useProgress, useRequirement, useSettings } from '../../src/hooks/useLogbook';
import { useSnapshot } from '../../src/hooks/useSnapshot';
import { startDrive } from '../../src/lib/tracking/commands';
import { HEALTH_WORDS } from '../../src/utils/trackingSentences';

export default function HomeScreen(): ReactNode {
  const { goals, totals } = useProgress();
  const { label } = useRequirement();
  const [firstName] = useSettings().learnerName.split(' ');
  const driving = useSnapshot(({ tracking }) => tracking.live !== null);
  const watching = useSnapshot(({ tracking }) => tracking.health === 'ok') && !driving;
  const run = useCommand();

  const quietLine = (
    <Touchable
      aria-label={HEALTH_WORDS.ok.title}
      onPress={() => router.navigate('/settings/detection')}
      style={styles.quietLine}
    >
      <Badge icon="radio-outline" label={HEALTH_WORDS.ok.title} />
    </Touchable>
  );

  return (
    <Screen
      inTabs
      footer={
        driving ? (
          <LiveDriveCard />
        ) : (
          <Button icon="play" label="Start Drive" onPress={() => run(startDrive('manual'))} />
        )
      }
    >
      <TabHeader
        eyebrow={label}
        title={firstName ? `Hi, ${firstName}` : 'Your logbook'}
        action={watching && quietLine}
      />

      <StorageBanner />
      <HealthBanner />
      <Rings goals={goals} totals={totals} />
      {goals.leftMin === 0 && (
        <Banner
          tone="accent"
          icon="trophy-outline"
          title="Target reached"
          detail="Export your logbook and have it signed."
          onPress={() => router.navigate('/export')}
        />
      )}
      <PendingBanners />
      <UncheckedBanner minutes={totals.driven.unchecked} />
      {!driving && <BackupBanner goals={goals} totals={totals} />}
      <RecentDrives totals={totals} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  quietLine: { justifyContent: 'center', maxWidth: '100%' },
});
