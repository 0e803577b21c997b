import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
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
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
    // Content fades out as it scrolls under the action.
    boxShadow: `0 -4px 10px 4px ${colors.background}`,
  },
});
