import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TextVariant } from '../../constants/theme';
import { Text } from './Text';

interface Props {
  variant: TextVariant;
  suffix: string;
  suffixVariant?: TextVariant;
  children: string;
}

/**
 * Text with a smaller suffix on the same baseline, such as "68.4" and "/120". Neither span sets a
 * lineHeight: Android applies the last span's to the whole paragraph, which clips the larger text.
 */
export function TextWithSuffix({ variant, suffix, suffixVariant = 'caption', children }: Props): ReactNode {
  return (
    <Text variant={variant} autoLineHeight style={styles.paragraph}>
      {children}
      <Text variant={suffixVariant} color="secondary" autoLineHeight>
        {suffix}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  paragraph: { includeFontPadding: false },
});
