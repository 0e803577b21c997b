import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { EmptyState } from '../src/components/common/EmptyState';
import { colors } from '../src/constants/theme';
import { useAppFonts } from '../src/hooks/useAppFonts';
import type { Boot } from './simulator/boot';
import { SimulatorContext } from './simulator/useSimulator';
import { Workbench } from './Workbench';

function contentOf(boot: Boot): ReactNode {
  switch (boot.stage) {
    case 'starting':
      return null;
    case 'in-another-tab':
      return (
        <EmptyState
          icon="browsers-outline"
          title="Roadtally is open in another tab"
          body="One tab at a time can hold the logbook. Close the other, and this one carries on."
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="The simulator couldn’t start"
          body={boot.cause}
        />
      );
    case 'ready':
      return (
        <SimulatorContext value={boot.simulator}>
          <Workbench />
        </SimulatorContext>
      );
  }
}

export function Page({ bootStore }: { bootStore: StoreApi<Boot> }): ReactNode {
  const boot = useStore(bootStore);
  return <View style={styles.page}>{useAppFonts() && contentOf(boot)}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.sunken },
});
