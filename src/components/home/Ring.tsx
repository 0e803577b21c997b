import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { colors, radius, type Color } from '../../constants/theme';

interface Props {
  progress: number;
  size: number;
  thickness: number;
  color: Color;
  children: ReactNode;
}

export function Ring({ progress, size, thickness, color, children }: Props): ReactNode {
  const [{ shown, still }, show] = useState({ shown: 0, still: false });
  // A drive is saved on another screen, so the ring waits to move until it can be seen.
  useFocusEffect(
    useCallback(() => {
      void AccessibilityInfo.isReduceMotionEnabled().then((still) => show({ shown: progress, still }));
    }, [progress]),
  );

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.track, { borderWidth: thickness }]} />
      <View style={[StyleSheet.absoluteFill, shown === 0 && styles.unseen]}>
        <Circle
          progress={shown}
          animated={!still}
          size={size}
          thickness={thickness}
          color={colors[color]}
          borderWidth={0}
          strokeCap="round"
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  track: { borderRadius: radius.full, borderColor: colors.line },
  // An arc of no length would still draw its round caps.
  unseen: { opacity: 0 },
});
