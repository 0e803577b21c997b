import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { colors } from '../src/constants/theme';
import { RunningApp } from './frame/RunningApp';
import type { Boot } from './simulator/boot';
import { SimulatorContext, useStatus } from './simulator/useSimulator';

function Frame(): ReactNode {
  const app = useStatus((status) => status.app);
  return (
    <View role="main" aria-label="Phone" style={styles.frame}>
      {app && <RunningApp app={app} />}
    </View>
  );
}

export function Page({ booting }: { booting: StoreApi<Boot> }): ReactNode {
  const boot = useStore(booting);
  if (boot.stage !== 'ready') return null;
  return (
    <SimulatorContext value={boot.simulator}>
      <Frame />
    </SimulatorContext>
  );
}

const styles = StyleSheet.create({
  frame: { width: 390, height: 844, overflow: 'hidden', backgroundColor: colors.background },
});
