import { memo, useLayoutEffect, useReducer, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, space } from '../../constants/theme';
import { useRemoval } from '../../hooks/useRemoval';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { DriveRow, openDrive, type DriveRowProps } from '../drive/DriveRow';

const DELETES_PAST = 96;
/** The drive goes when the slide ends. By default its spring runs on long after the row looks still. */
const SLIDE = { energyThreshold: 1e-4 };
const ACTIONS = [{ name: 'delete', label: 'Delete' }];

function renderBackdrop(): ReactNode {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Icon name="trash-outline" color="onAccent" />
      <Text variant="action" color="onAccent">
        Delete
      </Text>
    </View>
  );
}

type Props = Pick<DriveRowProps, 'session' | 'adjustment' | 'highlight'>;

/** A drive's row, deleted by a swipe to the left or by a screen reader's action. */
export const SwipeToDelete = memo(function SwipeToDelete({ session, ...rowProps }: Props): ReactNode {
  const { remove } = useRemoval();
  const swipeable = useRef<SwipeableMethods>(null);
  // A pointer that drags the row also presses it.
  const dragged = useRef(false);

  // The list reuses rows. One that was swiped starts afresh, or it would show its next drive swiped too.
  const [swipes, startAfresh] = useReducer((count: number) => count + 1, 0);
  useLayoutEffect(() => {
    if (dragged.current) startAfresh();
    dragged.current = false;
  }, [session]);

  async function deleteSession(): Promise<void> {
    if (!(await remove([session.id], 'deleted'))) swipeable.current?.close();
  }

  return (
    <Swipeable
      key={swipes}
      ref={swipeable}
      animationOptions={SLIDE}
      childrenContainerStyle={styles.underlay}
      rightThreshold={DELETES_PAST}
      renderRightActions={renderBackdrop}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableOpen={deleteSession}
    >
      <DriveRow
        {...rowProps}
        session={session}
        onPress={() => !dragged.current && openDrive(session)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={deleteSession}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  // A pressed row is see-through, and would show the red behind it.
  underlay: { backgroundColor: colors.card },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.danger,
  },
});
