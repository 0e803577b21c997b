import { useContext, useRef, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle, type View } from 'react-native';
import { colors } from '../../constants/theme';
import { useApp } from '../../hooks/useApp';
import { Field, fieldBox, type FieldProps } from './Field';
import { ScrollControllerContext } from './ScrollArea';
import { useTextStyle } from './Text';

type Props = FieldProps & Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur' | 'onLayout'>;

export function TextField({ label, labelHidden, hint, error, ...input }: Props): ReactNode {
  const { system } = useApp().device;
  const [focused, setFocused] = useState(false);
  const field = useRef<View>(null);
  const scrollController = useContext(ScrollControllerContext);
  // With a lineHeight, a single-line input on iOS draws its value too low and truncates it at a hyphen.
  const textStyle = useTextStyle('body', 'text', { autoLineHeight: !input.multiline });
  const box = fieldBox(error ? 'wrong' : focused ? 'focused' : 'resting') as TextStyle[];

  function handleFocusChange(hasFocus: boolean): void {
    setFocused(hasFocus);
    scrollController?.setFocusedView(hasFocus ? field.current : null);
  }

  /** A multiline input grows with its text, which would push the cursor behind the keyboard. */
  function handleLayout(): void {
    if (focused) scrollController?.scrollIntoView(field.current);
  }

  return (
    <Field ref={field} label={label} labelHidden={labelHidden} hint={hint} error={error}>
      <TextInput
        {...input}
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        // iOS takes the cursor's colour from this prop. Android would paint an opaque highlight with it.
        selectionColor={system === 'ios' ? colors.accent : undefined}
        onLayout={handleLayout}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={[box, textStyle, styles.input, input.multiline && styles.multiline]}
      />
    </Field>
  );
}

/** A text field of the form that surrounds it. */
export function FormField({ name, ...props }: Props & { name: string }): ReactNode {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  // The border already shows the focus.
  input: { outlineWidth: 0, outlineStyle: 'solid' },
  // Beyond maxHeight the text scrolls inside the input, which then fits above the keyboard.
  multiline: { minHeight: 92, maxHeight: 144, textAlignVertical: 'top' },
});
