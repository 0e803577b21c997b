import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** Large enough for a thumb, visibly pressed, and deaf to a second tap while the first is at work. */
export function Touchable({ onPress, style, role = 'button', ...props }: TouchableProps): ReactNode {
  const working = useRef(false);

  function press(): void {
    if (working.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    working.current = true;
    void work.finally(() => (working.current = false));
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
