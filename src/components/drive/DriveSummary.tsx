import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { space, type Color } from '../../constants/theme';
import { useApp, useLargeText } from '../../hooks/useApp';
import { useSettings } from '../../hooks/useLogbook';
import { useToday } from '../../hooks/useSnapshot';
import type { Span, TrackPoint } from '../../lib/conditions/geo';
import type { Figures } from '../../lib/logbook/measure';
import type { Session } from '../../lib/logbook/types';
import { formatDistance, formatDuration, unbroken } from '../../utils/format';
import { dayOfDrive, type LocalSpan } from '../../utils/localTime';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { RouteSketch } from './RouteSketch';

interface Props {
  span: LocalSpan;
  figures: Figures;
  route: { session: Session; track: TrackPoint[]; counted: readonly Span[] } | null;
  children?: ReactNode;
}

/** The sketch and figures at the head of Review and Session Detail. */
export function DriveSummary({ span, figures, route, children }: Props): ReactNode {
  const { formats } = useApp();
  const { units } = useSettings();
  const today = useToday();
  const large = useLargeText();
  const { durationMin, distanceM, distanceIncomplete, nightMin, highwayMin } = figures;
  const distance = formatDistance(distanceM, units);
  const night = formatDuration(nightMin);
  const highway = formatDuration(highwayMin);

  return (
    <Card flush>
      {route && route.track.length > 1 && (
        <RouteSketch
          {...route}
          spoken={`Route sketch: ${distance}, with ${night} at night and an estimated ${highway} of highway.`}
        />
      )}
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="hero">{formatDuration(durationMin)}</Text>
          <View style={styles.shrinking}>
            <Text variant="label">{formats.nearDate(dayOfDrive(span), today)}</Text>
            <Text variant="caption" color="secondary">
              {formats.times(span)}
            </Text>
          </View>
        </View>
        <View style={[styles.line, styles.figures]}>
          <Figure
            label={distanceIncomplete ? 'Distance, incomplete' : 'Distance'}
            value={distanceM > 0 ? distance : '–'}
          />
          <Figure label={CATEGORIES.night.label} value={night} color="night" />
          <Figure label={CATEGORIES.highway.label} value={highway} color="highway" yielding={!large} />
        </View>
        {children}
      </View>
    </Card>
  );
}

interface FigureProps {
  label: string;
  value: string;
  color?: Color;
  /** Its label wraps, to keep it beside the others on a narrow phone. */
  yielding?: boolean;
}

function Figure({ label, value, color, yielding }: FigureProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.figure, yielding && styles.yielding]}
    >
      <Text variant="title" color={color}>
        {unbroken(value)}
      </Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, flexShrink: 1 },
  yielding: { flexGrow: 4, flexBasis: 72 },
  shrinking: { flexShrink: 1 },
});
