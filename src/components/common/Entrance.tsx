import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Fades in while rising. Reanimated skips the movement when the phone asks for reduced motion. */
export function Entrance({ rise, style, ...props }: ViewProps & { rise: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: 220, easing: Easing.out(Easing.cubic) })),
    [progress],
  );
  const movement = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));
  return <Animated.View {...props} style={[style, movement]} />;
}
