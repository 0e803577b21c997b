import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../constants/theme';
import { goBack } from '../../hooks/useLeave';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

const STEPS = [1, 2, 3];

interface Props {
  step: number;
  /** Comes before the title. */
  lead?: ReactNode;
  title: string;
  body: string;
  footer: ReactNode;
  children: ReactNode;
}

export function Step({ step, lead, title, body, footer, children }: Props): ReactNode {
  const header = (
    <View style={styles.header}>
      <View style={styles.side}>
        {step > 1 && <IconButton icon="chevron-back" label="Back" onPress={goBack} />}
      </View>
      <View accessible role="img" aria-label={`Step ${step} of ${STEPS.length}`} style={styles.dashes}>
        {STEPS.map((each) => (
          <View key={each} style={[styles.dash, each <= step && styles.reached]} />
        ))}
      </View>
      <View style={styles.side} />
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      {lead}
      <View style={styles.words}>
        <Text variant={step === 1 ? 'title' : 'headline'} role="heading">
          {title}
        </Text>
        <Text color="secondary">{body}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: space.xs },
  side: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  dashes: { flexDirection: 'row', gap: space.sm },
  dash: { width: 32, height: 4, borderRadius: radius.full, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accent },
  words: { gap: space.xs, marginBottom: space.xs },
});
