import { createContext, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

interface Revealer {
  reveal(view: View | null): void;
  /** Also keeps the view in sight when the keyboard takes room. */
  follow(view: View | null): void;
}

export const RevealContext = createContext<Revealer | null>(null);

/** A screen's scrolling content. Fields use it to bring the cursor or an error into sight. */
export function ScrollArea({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const visible = useRef({ top: 0, height: 0 });
  const followed = useRef<View | null>(null);

  const revealer = useMemo<Revealer>(
    () => ({
      follow(view) {
        followed.current = view;
        this.reveal(view);
      },
      reveal(view) {
        if (!content.current) return;
        view?.measureLayout(content.current, (_left, top, _width, height) => {
          const least = top + height + space.lg - visible.current.height;
          const y = Math.min(Math.max(visible.current.top, least), top - space.lg);
          scroller.current?.scrollTo({ y: Math.max(0, y) });
        });
      },
    }),
    [],
  );

  return (
    <RevealContext value={revealer}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        style={styles.area}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.filling}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => (visible.current.top = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => {
          visible.current.height = nativeEvent.layout.height;
          revealer.reveal(followed.current);
        }}
      >
        <View ref={content} style={[styles.filling, styles.content]}>
          {children}
        </View>
      </ScrollView>
    </RevealContext>
  );
}

const styles = StyleSheet.create({
  // Always room for the field being typed in.
  area: { flex: 1, minHeight: 132 },
  filling: { flexGrow: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
});
