import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { colors, radius, space, type Color } from '../../constants/theme';
import { useApp } from '../../hooks/useApp';
import { useLogbook, useRequirement } from '../../hooks/useLogbook';
import { useToday } from '../../hooks/useSnapshot';
import { recentWeeks } from '../../lib/logbook/breakdowns';
import { PACE_WEEKS } from '../../lib/logbook/pace';
import { formatDuration } from '../../utils/format';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const HEIGHT = 132;
const AXIS_WIDTH = 22;
const LABEL_WIDTH = 72;

export function WeeklyBars(): ReactNode {
  const { formats } = useApp();
  const { saved } = useLogbook();
  const { firstWeekday } = useRequirement();
  const today = useToday();
  const weeks = useMemo(
    () => recentWeeks(saved, PACE_WEEKS, today, firstWeekday),
    [saved, today, firstWeekday],
  );
  // An even number, so that the middle line falls on a whole hour.
  const topHours = 2 * Math.max(1, ...weeks.map(({ driven }) => Math.ceil(driven.total / 120)));
  const spoken = weeks.map(
    ({ firstDay, driven }) =>
      `Week of ${formats.dayAndMonth(firstDay)}: ${formatDuration(driven.total)}, ${formatDuration(driven.night)} at night.`,
  );

  const block = (minutes: number, color: Color): ReactNode =>
    minutes > 0 && (
      <View
        style={[
          styles.block,
          { height: (HEIGHT * minutes) / (topHours * 60), backgroundColor: colors[color] },
        ]}
      />
    );

  return (
    <Section title="Hours a week" aside={`${formatDuration(weeks[weeks.length - 1].driven.total)} this week`}>
      <Card>
        <View accessible role="img" aria-label={spoken.join(' ')} style={styles.chart}>
          <View style={styles.plot}>
            {[0, 0.5, 1].map((share) => (
              <View key={share} style={[styles.gridLine, { bottom: HEIGHT * share }]}>
                <Text variant="axis" color="secondary" style={styles.tick}>
                  {topHours * share}
                </Text>
              </View>
            ))}
            {weeks.map(({ firstDay, driven }, index) => (
              <View key={firstDay} style={styles.week}>
                {block(driven.total - driven.night, 'accent')}
                {block(driven.night, 'night')}
                {index % 2 === 0 && (
                  <Text variant="axis" color="secondary" centered style={styles.date}>
                    {formats.dayAndMonth(firstDay)}
                  </Text>
                )}
              </View>
            ))}
          </View>
        </View>
        <View style={styles.legend}>
          <Badge icon="sunny-outline" tone="accent" label="Day" />
          <Badge {...CATEGORIES.night} />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: AXIS_WIDTH, paddingTop: space.sm, paddingBottom: space.xl },
  plot: { height: HEIGHT, flexDirection: 'row' },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    justifyContent: 'center',
    backgroundColor: colors.line,
  },
  tick: { position: 'absolute', left: -AXIS_WIDTH },
  week: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 1 },
  block: { width: '62%', minHeight: 2, borderRadius: radius.sm },
  date: { position: 'absolute', top: HEIGHT + space.xs, width: LABEL_WIDTH },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
