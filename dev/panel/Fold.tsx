import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../src/components/common/Icon';
import { Text } from '../../src/components/common/Text';
import { Touchable } from '../../src/components/common/Touchable';
import { space } from '../../src/constants/theme';
import type { FoldTitle } from '../simulator/status';
import { useSimulator, useStatus } from '../simulator/useSimulator';

interface Props {
  icon: IconName;
  title: FoldTitle;
  summary: string;
  children: ReactNode;
}

function bringIntoSight(element: HTMLElement | null): void {
  element?.parentElement?.scrollIntoView({ block: 'nearest', behavior: 'smooth' });
}

/** A row that unfolds a group of controls, and folds any other away. */
export function Fold({ icon, title, summary, children }: Props): ReactNode {
  const { status } = useSimulator();
  const open = useStatus(({ unfolded }) => unfolded === title);
  return (
    <View>
      <Touchable
        aria-label={title}
        aria-expanded={open}
        onPress={() => status.setState({ unfolded: open ? null : title })}
        style={styles.heading}
      >
        <Icon name={icon} size={20} color={open ? 'accent' : 'secondary'} />
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.summary}>
          {summary}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {open && (
        <div ref={bringIntoSight}>
          <View style={styles.controls}>{children}</View>
        </div>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  summary: { flex: 1, textAlign: 'right' },
  controls: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
