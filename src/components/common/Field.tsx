import { useContext, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useLargeText } from '../../hooks/useApp';
import { Note } from './Note';
import { ScrollControllerContext } from './ScrollArea';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** For a field whose section heading already names it. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** An error that scrolls itself into sight and is read out. */
export function FieldError({ message }: { message: string }): ReactNode {
  const view = useRef<View>(null);
  const scrollController = useContext(ScrollControllerContext);
  useEffect(() => {
    scrollController?.scrollIntoView(view.current);
    AccessibilityInfo.announceForAccessibility(message);
  }, [scrollController, message]);
  return (
    <View ref={view} role="alert">
      <Note icon="alert-circle-outline" color="danger">
        {message}
      </Note>
    </View>
  );
}

export function Field(props: FieldProps & { ref?: Ref<View>; children: ReactNode }): ReactNode {
  const { label, labelHidden, hint, error, ref, children } = props;
  return (
    <View ref={ref} style={styles.field}>
      {!labelHidden && (
        <Text variant="caption" color="secondary" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Two fields side by side, or one above the other when text is large. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const sideBySide = !useLargeText();
  return (
    <View style={[styles.pair, sideBySide && styles.across]}>
      {children.map((field, index) => (
        <View key={index} style={sideBySide && styles.half}>
          {field}
        </View>
      ))}
    </View>
  );
}

export function fieldBox(state: 'resting' | 'focused' | 'wrong'): ViewStyle[] {
  return [
    styles.box,
    { borderColor: { resting: colors.line, focused: colors.accent, wrong: colors.danger }[state] },
  ];
}

const styles = StyleSheet.create({
  field: { gap: space.xs + space.xxs },
  pair: { gap: space.md },
  across: { flexDirection: 'row' },
  half: { flex: 1 },
  box: {
    minHeight: 50,
    paddingHorizontal: space.lg - 1,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
});
