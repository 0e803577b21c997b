import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../../constants/theme';
import { useApp } from '../../hooks/useApp';
import { Entrance } from './Entrance';
import { Text } from './Text';

interface Props {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/** A bottom sheet. A tap outside it, Android's back button and VoiceOver's escape all dismiss it. */
export function Sheet({ title, onDismiss, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { controls } = useApp();
  useEffect(() => controls.onBackButton(onDismiss), [controls, onDismiss]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.stage]}>
      <Entrance rise={0} style={StyleSheet.absoluteFill}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.scrim} />
      </Entrance>
      <Entrance
        rise={120}
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={styles.sheet}
      >
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.md }]}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: space.xl },
});
