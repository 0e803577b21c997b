import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Color } from '../../constants/theme';
import { Text } from './Text';

interface Props {
  label: string;
  figure: string;
  /** From 0 to 1. Null leaves only the words. */
  progress: number | null;
  color?: Color;
}

export function ProgressBar({ label, figure, progress, color = 'accent' }: Props): ReactNode {
  return (
    <View accessible role="img" aria-label={`${label}: ${figure}`} style={styles.bar}>
      <View style={styles.words}>
        <Text variant="strong" style={styles.shrinking}>
          {label}
        </Text>
        <Text variant="caption" color="secondary" style={styles.shrinking}>
          {figure}
        </Text>
      </View>
      {progress !== null && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${progress * 100}%`, backgroundColor: colors[color] }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrinking: { flexShrink: 1 },
  track: { height: 8, borderRadius: radius.full, backgroundColor: colors.line, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.full },
});
