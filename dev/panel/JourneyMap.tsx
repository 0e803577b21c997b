import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../src/components/common/Text';
import { colors, radius, space } from '../../src/constants/theme';
import { RADIANS_PER_DEGREE } from '../../src/lib/conditions/geo';
import type { Fix } from '../../src/lib/detection/types';
import { useStatus } from '../simulator/useSimulator';

const MOST_POINTS = 600;
const [WIDTH, HEIGHT, MARGIN] = [480, 230, 24];

interface Dot extends Fix {
  x: number;
  y: number;
}

const extent = (values: number[]): number => Math.max(...values) - Math.min(...values) || Number.EPSILON;
const middle = (values: number[]): number => (Math.max(...values) + Math.min(...values)) / 2;
const lineThrough = (dots: Dot[]): string => dots.map(({ x, y }) => `${x},${y}`).join(' ');

function plot(fixes: readonly Fix[]): Dot[] {
  const kept = fixes.filter((_fix, index) => index % Math.ceil(fixes.length / MOST_POINTS) === 0);
  const across = kept.map(({ lon }) => lon * Math.cos(kept[0].lat * RADIANS_PER_DEGREE));
  const down = kept.map(({ lat }) => -lat);
  const scale = Math.min((WIDTH - 2 * MARGIN) / extent(across), (HEIGHT - 2 * MARGIN) / extent(down));
  const centre = { x: middle(across), y: middle(down) };
  return kept.map((fix, index) => ({
    ...fix,
    x: WIDTH / 2 + (across[index] - centre.x) * scale,
    y: HEIGHT / 2 + (down[index] - centre.y) * scale,
  }));
}

/** Where the phone has got to on the journey that is playing. */
export function JourneyMap({ fixes }: { fixes: readonly Fix[] }): ReactNode {
  const dots = useMemo(() => plot(fixes), [fixes]);
  const reached = useStatus(({ now }) =>
    Math.max(
      0,
      dots.findLastIndex(({ t }) => t <= now),
    ),
  );
  const { x, y, speedMps } = dots[reached];
  return (
    <View style={styles.map}>
      <svg
        aria-hidden
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        fill="none"
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <polyline points={lineThrough(dots)} stroke={colors.line} />
        <polyline points={lineThrough(dots.slice(0, reached + 1))} stroke={colors.accent} />
        <circle cx={x} cy={y} r={8} fill={colors.text} stroke={colors.sunken} />
      </svg>
      {speedMps !== null && speedMps >= 0 && (
        <Text variant="label" color="secondary" style={styles.speed}>
          {speedMps < 0.5 ? 'At rest' : `${Math.round(speedMps * 3.6)} km/h`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.md, backgroundColor: colors.sunken },
  speed: { position: 'absolute', left: space.md, bottom: space.sm },
});
