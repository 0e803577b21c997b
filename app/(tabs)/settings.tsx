import type { ReactNode } from 'react';
import { Screen } from '../../src/components/common/Screen';
import { TabHeader } from '../../src/components/common/ScreenHeader';
import { DataSettings } from '../../src/components/settings/DataSettings';
import { DetectionSettings } from '../../src/components/settings/DetectionSettings';
import { LogbookSettings } from '../../src/components/settings/LogbookSettings';

export default function SettingsScreen(): ReactNode {
  return (
    <Screen inTabs>
      <TabHeader title="Settings" />
      <LogbookSettings />
      <DetectionSettings />
      <DataSettings />
    </Screen>
  );
}
