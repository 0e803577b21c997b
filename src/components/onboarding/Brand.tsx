import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import mark from '../../../assets/mark.png';
import { space } from '../../constants/theme';
import { Text } from '../common/Text';

export function Brand(): ReactNode {
  return (
    <View style={styles.brand}>
      <Image source={mark} aria-hidden style={styles.mark} />
      <Text variant="headline" role="heading">
        Roadtally
      </Text>
      <Text color="secondary" centered>
        Just drive. Your practice hours log themselves, and nothing leaves your phone.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.lg },
  mark: { width: 76, height: 76 },
});
