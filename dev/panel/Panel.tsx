import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import mark from '../../assets/mark.png';
import { Button } from '../../src/components/common/Button';
import { Text } from '../../src/components/common/Text';
import { space } from '../../src/constants/theme';
import { closeApp, openApp } from '../simulator/actions';
import { useSimulator, useStatus } from '../simulator/useSimulator';
import { MoreControls } from './MoreControls';
import { Steps } from './Steps';

function Heading(): ReactNode {
  const simulator = useSimulator();
  const appOpen = useStatus(({ app }) => app !== null);
  const writingSample = useStatus(({ job }) => job?.kind === 'sample');
  return (
    <View style={styles.heading}>
      <Image source={mark} aria-hidden style={styles.mark} />
      <View style={styles.words}>
        <Text variant="title" role="heading">
          Try Roadtally
        </Text>
        <Text variant="caption" color="secondary">
          The real app, on a pretend phone.
        </Text>
      </View>
      <Button
        small
        kind="secondary"
        label={appOpen ? 'Close the app' : 'Open the app'}
        disabled={writingSample}
        onPress={() => (appOpen ? closeApp : openApp)(simulator)}
      />
    </View>
  );
}

export function Panel(): ReactNode {
  return (
    <ScrollView role="complementary" aria-label="Simulator" contentContainerStyle={styles.panel}>
      <Heading />
      <Steps />
      <MoreControls />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 560, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xxl },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.sm },
  mark: { width: 48, height: 48 },
  words: { flex: 1 },
});
