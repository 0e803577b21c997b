import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useApp';
import type { Goal, Goals } from '../../lib/logbook/goals';
import type { Totals } from '../../lib/logbook/totals';
import { formatHours } from '../../utils/format';
import { differenceSentence, goalSentence, targetOf } from '../../utils/progressSentences';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Ring } from './Ring';

const openProgress = (): void => router.navigate('/progress');
const spoken = (goal: Goal): string => `${CATEGORIES[goal.kind].label}: ${goalSentence(goal)}`;

export function Rings({ goals, totals }: { goals: Goals; totals: Totals }): ReactNode {
  const { total, night, highway } = goals;
  const large = useLargeText();
  const targetFitsBeside = total.doneMin < 100 * 60;
  const difference = differenceSentence(totals);
  return (
    <Card>
      <View style={styles.rings}>
        <Touchable aria-label={spoken(total)} onPress={openProgress}>
          <Ring progress={total.progress} size={large ? 216 : 164} thickness={14} color="accent">
            <Text variant="hero">
              {formatHours(total.doneMin)}
              {targetFitsBeside && <Target goal={total} />}
            </Text>
            <Text variant="caption" color="secondary">
              {targetFitsBeside ? 'hours' : `of ${targetOf(total)} hours`}
            </Text>
          </Ring>
        </Touchable>
        <View style={[styles.parts, large && styles.partsBelow]}>
          <PartRing goal={night} totalMin={total.doneMin} />
          <PartRing goal={highway} totalMin={total.doneMin} />
        </View>
      </View>
      {difference && (
        <Text variant="caption" color="secondary" centered>
          {difference}
        </Text>
      )}
    </Card>
  );
}

function Target({ goal }: { goal: Goal }): ReactNode {
  return (
    <Text variant="caption" color="secondary">
      /{targetOf(goal)}
    </Text>
  );
}

/** A category with no target shows its share of all the hours. */
function PartRing({ goal, totalMin }: { goal: Goal; totalMin: number }): ReactNode {
  const { label, icon, tone } = CATEGORIES[goal.kind];
  const required = goal.targetMin > 0;
  return (
    <Touchable aria-label={spoken(goal)} onPress={openProgress} style={styles.part}>
      <Ring
        progress={required ? goal.progress : goal.doneMin / (totalMin || 1)}
        size={50}
        thickness={6}
        color={tone}
      >
        <Icon name={icon} size={19} color={tone} />
      </Ring>
      <View style={styles.words}>
        <Text variant="action">
          {formatHours(goal.doneMin)} {required ? `/ ${targetOf(goal)}` : 'h'}
        </Text>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
  },
  parts: {
    flexGrow: 1,
    flexBasis: 112,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.lg,
    columnGap: space.xs,
  },
  partsBelow: { flexBasis: '100%', flexDirection: 'column', flexWrap: 'nowrap' },
  part: { flexGrow: 1, minWidth: 112, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, width: 0 },
});
