import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';
import { colors, space } from '../../constants/theme';
import { useLogbookAsOpened } from '../../hooks/useLogbook';
import type { Span, TrackPoint } from '../../lib/conditions/geo';
import { sketchOf, type Sketch, type StrokeKind } from '../../lib/conditions/sketch';
import { nightTestFor } from '../../lib/logbook/measure';
import type { Session, Units } from '../../lib/logbook/types';
import { scaleBar } from '../../utils/scaleBar';
import { Text } from '../common/Text';

/** The height follows the width, which keeps the drive's times on screen on a small phone. */
const ASPECT_RATIO = 1.6;
const MARGIN = 28;
const ROOM_FOR_SCALE = 24;
const LONGEST_SCALE = 110;
const GRID = 20;

const INKS: Record<StrokeKind, string> = {
  day: colors.accent,
  night: colors.night,
  highway: colors.highway,
  gap: colors.secondary,
  leftOut: colors.outline,
};

interface Props {
  session: Session;
  track: TrackPoint[];
  /** The rest of the track is drawn faintly. */
  counted: readonly Span[];
  spoken: string;
}

export function RouteSketch({ session, track, counted, spoken }: Props): ReactNode {
  const logbook = useLogbookAsOpened();
  const [width, setWidth] = useState(0);
  const height = width / ASPECT_RATIO;
  const sketch = useMemo(() => {
    const box = { width: width - 2 * MARGIN, height: height - 2 * MARGIN - ROOM_FOR_SCALE };
    return box.width > 0 && sketchOf(track, counted, nightTestFor(session, session.startPlace, logbook), box);
  }, [track, counted, session, logbook, width, height]);

  return (
    <View
      accessible
      role="img"
      aria-label={spoken}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.canvas}
    >
      {sketch && (
        <>
          <Svg width={width} height={height}>
            <DotGrid width={width} height={height} />
            <Route {...sketch} />
          </Svg>
          <Scale metresPerUnit={sketch.metresPerUnit} units={logbook.settings.units} />
        </>
      )}
    </View>
  );
}

function DotGrid({ width, height }: { width: number; height: number }): ReactNode {
  const rows = Array.from(
    { length: height / GRID },
    (_, row) => `M${GRID / 2} ${(row + 0.6) * GRID}H${width}`,
  );
  return (
    <Path
      d={rows.join('')}
      stroke={colors.line}
      strokeWidth={2}
      strokeLinecap="round"
      strokeDasharray={[0.01, GRID]}
    />
  );
}

function Route({ strokes, start, end }: Sketch): ReactNode {
  const lines = strokes.map(({ kind, dots }) => ({
    kind,
    points: dots.map(({ x, y }) => `${x},${y}`).join(' '),
  }));
  return (
    <G transform={`translate(${MARGIN} ${MARGIN})`} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Polyline
        points={lines.map(({ points }) => points).join(' ')}
        stroke={colors.raised}
        strokeWidth={12}
      />
      {lines.map(({ kind, points }, index) => (
        <Polyline
          key={index}
          points={points}
          stroke={INKS[kind]}
          strokeWidth={kind === 'leftOut' ? 2 : 4}
          strokeDasharray={kind === 'gap' ? [1, 8] : undefined}
        />
      ))}
      <Circle cx={start.x} cy={start.y} r={7} fill={colors.sunken} stroke={colors.text} strokeWidth={3} />
      <Circle cx={end.x} cy={end.y} r={7} fill={colors.text} stroke={colors.sunken} strokeWidth={2} />
    </G>
  );
}

function Scale({ metresPerUnit, units }: { metresPerUnit: number; units: Units }): ReactNode {
  const { metres, label } = scaleBar(LONGEST_SCALE * metresPerUnit, units);
  return (
    <View style={styles.scale}>
      <Text variant="axis" color="secondary">
        {label}
      </Text>
      <View style={[styles.scaleLine, { width: metres / metresPerUnit }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: '100%', aspectRatio: ASPECT_RATIO, backgroundColor: colors.sunken },
  scale: { position: 'absolute', left: 0, right: 0, bottom: space.md, alignItems: 'center' },
  scaleLine: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.secondary },
});
