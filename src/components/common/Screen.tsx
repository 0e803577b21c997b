import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../constants/theme';
import { ScrollArea } from './ScrollArea';

interface Props {
  /** Stays at the top. A tab's title scrolls with its content instead. */
  header?: ReactNode;
  /** The main action, which stays within reach of a thumb and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  /** For content that scrolls by itself. */
  list?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, inTabs, list, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {header}
        {list ? children : <ScrollArea>{children}</ScrollArea>}
        {Boolean(footer) && (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={styles.footer}
            contentContainerStyle={styles.actions}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  // It scrolls only when large text and the keyboard leave it no room. Content fades out beneath it.
  footer: { flexGrow: 0, boxShadow: `0 -4px 10px 4px ${colors.background}` },
  actions: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
});
