import { useContext, useRef, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle, type View } from 'react-native';
import { colors } from '../../constants/theme';
import { Field, fieldBox, type FieldProps } from './Field';
import { RevealContext } from './ScrollArea';
import { useTextStyle } from './Text';

type Props = FieldProps & Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'>;

export function TextField({ label, labelHidden, hint, error, ...input }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  const field = useRef<View>(null);
  const revealer = useContext(RevealContext);
  // With a lineHeight, a single-line input on iOS draws its value too low and truncates it at a hyphen.
  const textStyle = useTextStyle('body', 'text', { autoLineHeight: !input.multiline });
  const box = fieldBox(error ? 'wrong' : focused ? 'focused' : 'resting') as TextStyle[];

  function noteFocus(hasFocus: boolean): void {
    setFocused(hasFocus);
    revealer?.follow(hasFocus ? field.current : null);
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
        onFocus={() => noteFocus(true)}
        onBlur={() => noteFocus(false)}
        style={[box, textStyle, styles.input, input.multiline && styles.tall]}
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
  tall: { minHeight: 92, textAlignVertical: 'top' },
});
