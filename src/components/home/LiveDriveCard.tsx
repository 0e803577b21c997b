import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, tones } from '../../constants/theme';
import { SECOND } from '../../constants/time';
import { useApp, useLargeText } from '../../hooks/useApp';
import { useCommand } from '../../hooks/useCommand';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { useSettings } from '../../hooks/useLogbook';
import { useOverlays } from '../../hooks/useOverlays';
import { useSnapshot } from '../../hooks/useSnapshot';
import { stopDrive } from '../../lib/tracking/commands';
import type { LiveDrive } from '../../lib/tracking/status';
import { formatDistance, formatElapsed } from '../../utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Settling } from '../common/Settling';
import { Text } from '../common/Text';

function useNow(): number {
  const { clock } = useApp().device;
  const isOnScreen = useIsOnScreen();
  const [lastTickAt, setLastTickAt] = useState(clock.now);
  useEffect(() => {
    if (!isOnScreen) return;
    const timer = setInterval(() => setLastTickAt(clock.now()), SECOND);
    return () => clearInterval(timer);
  }, [clock, isOnScreen]);
  return Math.max(
    lastTickAt,
    useSnapshot(({ now }) => now),
  );
}

function statusOf({ source, phase }: LiveDrive): string {
  if (source !== 'auto') return 'Press Stop when you’ve parked.';
  return phase === 'stopping'
    ? 'You seem to have parked. It will end by itself shortly.'
    : 'It ends by itself when you park.';
}

export function LiveDriveCard(): ReactNode {
  const live = useSnapshot(({ tracking }) => tracking.live);
  const located = useSnapshot(({ tracking }) => tracking.access.location === 'granted');
  const { units } = useSettings();
  const { toast } = useOverlays();
  const run = useCommand();
  const now = useNow();
  const large = useLargeText();
  if (!live) return null;

  async function stop(): Promise<void> {
    const stopped = await run(stopDrive());
    if (stopped?.result) router.navigate(`/review/${stopped.result}`);
    else if (stopped) toast({ text: 'Stopped. That was too short to log.' });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name="radio-button-on" color="accent" size={16} />
        <Text variant="action" color="accent" role="heading" style={styles.shrinking}>
          Drive in progress
        </Text>
      </View>
      <View>
        <View style={styles.figures}>
          <Text variant="hero" role="timer">
            {formatElapsed(now - live.startAt)}
          </Text>
          {located && <Text variant="title">{formatDistance(live.distanceM, units)}</Text>}
        </View>
        {!large && (
          <Text variant="caption" color="secondary">
            {statusOf(live)}
          </Text>
        )}
      </View>
      <Settling after={live.sessionId}>
        <Button icon="stop" label="Stop" onPress={stop} />
      </Settling>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: tones.accent.fill, borderColor: tones.accent.edge },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrinking: { flexShrink: 1 },
});
