import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { colors, type, type Color, type TextVariant } from '../../constants/theme';
import { useTextScale } from '../../hooks/useApp';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Color;
  centered?: boolean;
  /** Uses the font's own line height instead of the variant's. */
  autoLineHeight?: boolean;
}

export function useTextStyle(
  variant: TextVariant,
  color: Color,
  { autoLineHeight }: Pick<Props, 'autoLineHeight'>,
): TextStyle {
  const { fontSize, lineHeight, maxScale, ...face } = type[variant];
  const scale = Math.min(useTextScale(), maxScale);
  return {
    ...face,
    color: colors[color],
    fontSize: fontSize * scale,
    lineHeight: autoLineHeight ? undefined : lineHeight * scale,
    fontVariant: ['tabular-nums'],
    textTransform: variant === 'eyebrow' || variant === 'tab' ? 'uppercase' : 'none',
  };
}

/** All text goes through here, which applies the phone's text size once. */
export function Text({
  variant = 'body',
  color = 'text',
  centered,
  autoLineHeight,
  style,
  ...props
}: Props): ReactNode {
  const textStyle = useTextStyle(variant, color, { autoLineHeight });
  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      style={[textStyle, centered && { textAlign: 'center' }, style]}
    />
  );
}
