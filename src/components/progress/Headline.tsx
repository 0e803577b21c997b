import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../constants/categories';
import { space, tones } from '../../constants/theme';
import { useApp } from '../../hooks/useApp';
import { useLogbook } from '../../hooks/useLogbook';
import { useToday } from '../../hooks/useSnapshot';
import type { Goals } from '../../lib/logbook/goals';
import { computePace } from '../../lib/logbook/pace';
import { counted, formatDuration, formatHours, formatHoursLeft } from '../../utils/format';
import { paceSentence } from '../../utils/progressSentences';
import { Card } from '../common/Card';
import { Entrance } from '../common/Entrance';
import { Icon } from '../common/Icon';
import { SectionHeading } from '../common/Section';
import { Text } from '../common/Text';
import { TextWithSuffix } from '../common/TextWithSuffix';

export function StillToDrive({ goals }: { goals: Goals }): ReactNode {
  const { formats } = useApp();
  const logbook = useLogbook();
  const today = useToday();
  const pace = useMemo(() => computePace(logbook, goals.leftMin, today), [logbook, goals.leftMin, today]);
  const left = formatHoursLeft(goals.leftMin);
  const parts = goals.all.filter(({ kind, leftMin }) => kind !== 'total' && leftMin > 0);

  return (
    <Card style={styles.tight}>
      <SectionHeading title="Still to drive" />
      <TextWithSuffix variant="hero" suffix={left === '1' ? ' hour' : ' hours'} suffixVariant="body">
        {left}
      </TextWithSuffix>
      <Text color="secondary">
        {goals.total.leftMin > 0
          ? paceSentence(pace, today, formats)
          : `The total is there. Still short: ${parts.map(({ kind }) => CATEGORIES[kind].label.toLowerCase()).join(' and ')}.`}
      </Text>
    </Card>
  );
}

export function Celebration({ goals, uncheckedMin }: { goals: Goals; uncheckedMin: number }): ReactNode {
  return (
    <Card style={styles.celebration}>
      <Entrance rise={space.xl} style={styles.trophy}>
        <Icon name="sparkles" size={20} color="night" />
        <Icon name="trophy" size={56} color="accent" />
        <Icon name="sparkles" size={20} color="highway" />
      </Entrance>
      <View style={styles.tight}>
        <Text variant="headline" role="heading" centered>
          Target reached
        </Text>
        <Text color="secondary" centered>
          {`${counted(formatHours(goals.total.doneMin), 'hour')} in your logbook. `}
          {uncheckedMin > 0
            ? `${formatDuration(uncheckedMin)} of that is still unchecked.`
            : 'None of it is unchecked, so it’s ready to sign.'}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tight: { gap: space.xs },
  celebration: {
    paddingVertical: space.xl,
    backgroundColor: tones.accent.fill,
    borderColor: tones.accent.edge,
  },
  trophy: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
});
