import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../src/components/common/Text';
import { colors, radius, space } from '../../src/constants/theme';

const ROWS = [[...'qwertyuiop'], [...'asdfghjkl'], [...'zxcvbnm'], ['space']];

/** It only takes up the room that a real one would. */
export function Keyboard(): ReactNode {
  return (
    <View role="img" aria-label="Keyboard" style={styles.keyboard}>
      {ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Text key={key} centered style={[styles.key, key === 'space' && styles.spaceBar]}>
              {key}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keyboard: { height: 250, justifyContent: 'space-evenly', backgroundColor: colors.card },
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.xs },
  key: { width: '8.5%', paddingVertical: space.md, borderRadius: radius.sm, backgroundColor: colors.line },
  spaceBar: { width: '56%' },
});
