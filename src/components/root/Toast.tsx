import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space, TOUCH_TARGET } from '../../constants/theme';
import { SECOND } from '../../constants/time';
import type { ToastMessage } from '../../hooks/useOverlays';
import { Button } from '../common/Button';
import { Entrance } from '../common/Entrance';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const SHOWN_FOR = 5 * SECOND;
/** Clears the tab bar and a main button above it. */
const LIFT = 144;

interface Props {
  message: ToastMessage;
  onGone(): void;
}

export function Toast({ message, onGone }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { text, failed, undo } = message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onGone, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [message, onGone]);

  function handleUndo(): void {
    onGone();
    undo?.restore(undo.ids);
  }

  return (
    <Entrance
      rise={space.lg}
      role="status"
      style={[styles.toast, { bottom: insets.bottom + LIFT }, !undo && styles.seeThrough]}
    >
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} color={failed ? 'danger' : 'accent'} />
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
      {undo && <Button kind="link" label="Undo" onPress={handleUndo} />}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + space.sm,
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.line,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  seeThrough: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: space.md },
});
