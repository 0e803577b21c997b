import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useApp';
import { useRequirement } from '../../hooks/useLogbook';
import type { Goal, Goals } from '../../lib/logbook/goals';
import type { Totals } from '../../lib/logbook/totals';
import { formatHours } from '../../utils/format';
import { describeDifference, goalSentence, targetOf } from '../../utils/progressSentences';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { TextWithSuffix } from '../common/TextWithSuffix';
import { Touchable } from '../common/Touchable';
import { Ring } from './Ring';

const SIZES = {
  narrow: { total: 128, part: 42, figure: 'headline' },
  usual: { total: 164, part: 50, figure: 'hero' },
  largeText: { total: 216, part: 50, figure: 'hero' },
} as const;

const NARROW_CARD = 340;
/** "68.4/120" is the most that fits across the ring. */
const LONGEST_FIGURE = 8;

const openProgress = (): void => router.navigate('/progress');
const spoken = (goal: Goal): string => `${CATEGORIES[goal.kind].label}: ${goalSentence(goal)}`;

export function Rings({ goals, totals }: { goals: Goals; totals: Totals }): ReactNode {
  const { total, night, highway } = goals;
  const [narrow, setNarrow] = useState(false);
  const stacked = useLargeText();
  const sizes = stacked ? SIZES.largeText : SIZES[narrow ? 'narrow' : 'usual'];
  const done = formatHours(total.doneMin);
  const target = targetOf(total);
  const fitsAcross = `${done}/${target}`.length <= LONGEST_FIGURE;
  const difference = describeDifference(totals, useRequirement());

  return (
    <Card onLayout={({ nativeEvent }) => setNarrow(nativeEvent.layout.width < NARROW_CARD)}>
      <View style={[styles.rings, !stacked && styles.across]}>
        <Touchable aria-label={spoken(total)} onPress={openProgress} style={styles.total}>
          <Ring progress={total.progress} size={sizes.total} thickness={sizes.total / 12} color="accent">
            <TextWithSuffix variant={sizes.figure} suffix={fitsAcross ? `/${target}` : ''}>
              {done}
            </TextWithSuffix>
            <Text variant="caption" color="secondary">
              {fitsAcross ? 'hours' : `of ${target} h`}
            </Text>
          </Ring>
        </Touchable>
        <View style={[styles.parts, !stacked && styles.rest]}>
          <PartRing goal={night} totalMin={total.doneMin} size={sizes.part} />
          <PartRing goal={highway} totalMin={total.doneMin} size={sizes.part} />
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

/** A category with no target shows its share of all the hours. */
function PartRing({ goal, totalMin, size }: { goal: Goal; totalMin: number; size: number }): ReactNode {
  const { label, icon, tone } = CATEGORIES[goal.kind];
  const required = goal.targetMin > 0;
  return (
    <Touchable aria-label={spoken(goal)} onPress={openProgress} style={styles.part}>
      <Ring
        progress={required ? goal.progress : goal.doneMin / (totalMin || 1)}
        size={size}
        thickness={size / 8}
        color={tone}
      >
        <Icon name={icon} size={18} color={tone} />
      </Ring>
      <View style={styles.rest}>
        <TextWithSuffix variant="action" suffix={required ? `/${targetOf(goal)}` : ' h'}>
          {formatHours(goal.doneMin)}
        </TextWithSuffix>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rings: { gap: space.md },
  across: { flexDirection: 'row', alignItems: 'center' },
  total: { alignSelf: 'center' },
  parts: { gap: space.lg },
  part: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rest: { flex: 1 },
});
