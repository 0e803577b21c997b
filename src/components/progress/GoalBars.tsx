import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { space } from '../../constants/theme';
import { useRequirement } from '../../hooks/useLogbook';
import type { Goals } from '../../lib/logbook/goals';
import { goalSentence } from '../../utils/progressSentences';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';

export function GoalBars({ goals }: { goals: Goals }): ReactNode {
  const { preset } = useRequirement();
  const presetTitle = preset?.mandated ? `${preset.label} asks for` : 'Suggested, not mandated';
  return (
    <Section title={preset ? presetTitle : 'Your target'}>
      <Card style={styles.card}>
        {goals.all.map((goal) => (
          <ProgressBar
            key={goal.kind}
            label={CATEGORIES[goal.kind].label}
            color={CATEGORIES[goal.kind].tone}
            figure={goalSentence(goal)}
            progress={goal.targetMin > 0 ? goal.progress : null}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
});
