import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function IconDisc({ icon, tone = 'accent' }: Pick<Props, 'icon' | 'tone'>): ReactNode {
  return (
    <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={28} color={tone} />
    </View>
  );
}

export function EmptyState({ icon, title, body, tone, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} />
      <Text variant="strong" centered>
        {title}
      </Text>
      <Text variant="caption" color="secondary" centered>
        {body}
      </Text>
      {children !== undefined && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  disc: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.full,
  },
  action: { marginTop: space.md },
});
