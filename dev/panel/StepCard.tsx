import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../src/components/common/Card';
import { Icon } from '../../src/components/common/Icon';
import { Text } from '../../src/components/common/Text';
import { colors, radius, space, tones } from '../../src/constants/theme';

interface Props {
  number: number;
  /** The number of the step that comes next. */
  current: number;
  title: string;
  detail: string;
  /** A small button at the far end of the heading. */
  action?: ReactNode;
  children?: ReactNode;
}

export function StepCard({ number, current, title, detail, action, children }: Props): ReactNode {
  const active = number === current;
  return (
    <Card role="region" aria-label={title} style={active && styles.active}>
      <View style={styles.heading}>
        <View style={[styles.disc, active && styles.activeDisc]}>
          {number < current ? (
            <Icon name="checkmark" size={18} color="accent" />
          ) : (
            <Text variant="action" color={active ? 'onAccent' : 'secondary'}>
              {number}
            </Text>
          )}
        </View>
        <View style={styles.words}>
          <Text variant="strong" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  active: { borderColor: tones.accent.edge },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.raised,
  },
  activeDisc: { backgroundColor: colors.accent },
  words: { flex: 1, minWidth: 200 },
});
