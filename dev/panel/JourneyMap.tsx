import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../src/components/common/Text';
import { colors, radius, space } from '../../src/constants/theme';
import { fitToBox, type Dot } from '../../src/lib/conditions/plane';
import { STROLLING_MPS } from '../../src/lib/detection/thresholds';
import type { Fix } from '../../src/lib/detection/types';
import { useStatus } from '../simulator/useSimulator';

const MOST_POINTS = 600;
const WIDTH = 440;
const HEIGHT = 185;
const LINE = { fill: 'none', strokeWidth: 4, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const lineThrough = (dots: Dot[]): string => dots.map(({ x, y }) => `${x},${y}`).join(' ');

function plot(fixes: readonly Fix[]): (Fix & Dot)[] {
  const kept = fixes.filter((_fix, index) => index % Math.ceil(fixes.length / MOST_POINTS) === 0);
  return fitToBox(kept, WIDTH, HEIGHT).dots.map((dot, index) => ({ ...kept[index], ...dot }));
}

/** Where the phone has got to on the journey that is playing. */
export function JourneyMap({ fixes }: { fixes: readonly Fix[] }): ReactNode {
  const dots = useMemo(() => plot(fixes), [fixes]);
  const reached = useStatus(({ now }) => dots.findLastIndex(({ t }) => t <= now));
  const { x, y, speedMps } = dots[Math.max(0, reached)];
  return (
    <View style={styles.map}>
      <svg aria-hidden viewBox={`0 0 ${WIDTH} ${HEIGHT}`} overflow="visible" {...LINE}>
        <polyline points={lineThrough(dots)} stroke={colors.line} />
        <polyline points={lineThrough(dots.slice(0, reached + 1))} stroke={colors.accent} />
        <circle cx={x} cy={y} r={8} fill={colors.text} stroke={colors.sunken} />
      </svg>
      {speedMps !== null && speedMps >= 0 && (
        <Text variant="badge" color="secondary" style={styles.speed}>
          {speedMps < STROLLING_MPS ? 'At rest' : `${Math.round(speedMps * 3.6)} km/h`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { padding: space.xl, borderRadius: radius.md, backgroundColor: colors.sunken },
  speed: { position: 'absolute', left: space.md, top: space.sm },
});
