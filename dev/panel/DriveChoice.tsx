import { useRef, type ChangeEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/common/Button';
import { Icon } from '../../src/components/common/Icon';
import { Text } from '../../src/components/common/Text';
import { Touchable } from '../../src/components/common/Touchable';
import { colors, radius, space } from '../../src/constants/theme';
import { SCRIPTS, type Script } from '../drives/scripts';
import { playFile, playScript } from '../simulator/playback';
import { useRemembered, useSimulator, useStatus } from '../simulator/useSimulator';

function useCanPlay(): boolean {
  return useStatus(({ onboarded, job }) => onboarded && !job);
}

function DriveTile({ script }: { script: Script }): ReactNode {
  const simulator = useSimulator();
  const canPlay = useCanPlay();
  const [drivesPlayed] = useRemembered('drivesPlayed');
  const suggested = canPlay && drivesPlayed === 0 && script === SCRIPTS[0];
  return (
    <Touchable
      aria-label={`${script.name}, ${script.detail}`}
      disabled={!canPlay}
      onPress={() => playScript(simulator, script)}
      style={[styles.tile, suggested && styles.suggested]}
    >
      <Icon name={suggested ? 'play' : script.icon} color={suggested ? 'onAccent' : 'accent'} />
      <View>
        <Text variant="label" color={suggested ? 'onAccent' : 'text'}>
          {script.name}
        </Text>
        <Text variant="caption" color={suggested ? 'onAccent' : 'secondary'}>
          {script.detail}
        </Text>
      </View>
    </Touchable>
  );
}

export function DriveChoice(): ReactNode {
  const simulator = useSimulator();
  const fileInput = useRef<HTMLInputElement>(null);

  function playChosen({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    // Emptied, so that the same file can be chosen again.
    target.value = '';
    if (file) void playFile(simulator, file);
  }

  return (
    <View style={styles.choice}>
      <View style={styles.tiles}>
        {SCRIPTS.map((script) => (
          <DriveTile key={script.name} script={script} />
        ))}
      </View>
      <Button
        kind="quiet"
        icon="folder-open-outline"
        label="Open a GPX or trace file"
        disabled={!useCanPlay()}
        onPress={() => fileInput.current?.click()}
      />
      <input ref={fileInput} type="file" accept=".gpx,.json" hidden onChange={playChosen} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.xs, marginBottom: -space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 220,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  suggested: { backgroundColor: colors.accent },
});
