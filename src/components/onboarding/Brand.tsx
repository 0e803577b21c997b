import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import mark from '../../../assets/mark.png';
import { space } from '../../constants/theme';
import { Text } from '../common/Text';

export function Brand(): ReactNode {
  return (
    <View style={styles.brand}>
      <Image source={mark} aria-hidden style={styles.mark} />
      <View style={styles.words}>
        <Text variant="headline" role="heading">
          Roadtally
        </Text>
        <Text variant="caption" color="secondary">
          Your practice hours log themselves, and nothing leaves your phone.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', gap: space.lg, paddingBottom: space.md },
  mark: { width: 72, height: 72 },
  words: { flex: 1 },
});
