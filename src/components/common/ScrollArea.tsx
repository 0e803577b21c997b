import { createContext, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';

interface ScrollController {
  scrollIntoView(view: View | null): void;
  /** Scrolls `view` into view, and again whenever the keyboard resizes the viewport. */
  setFocusedView(view: View | null): void;
}

export const ScrollControllerContext = createContext<ScrollController | null>(null);

/** A screen's scrolling content. Fields use it to scroll the cursor or an error into view. */
export function ScrollArea({ children }: { children: ReactNode }): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const focusedView = useRef<View | null>(null);

  const controller = useMemo<ScrollController>(
    () => ({
      setFocusedView(view) {
        focusedView.current = view;
        this.scrollIntoView(view);
      },
      scrollIntoView(view) {
        if (!content.current) return;
        view?.measureLayout(content.current, (_left, top, _width, height) => {
          const minOffset = top + height + space.lg - viewport.current.height;
          const y = Math.min(Math.max(viewport.current.top, minOffset), top - space.lg);
          scrollView.current?.scrollTo({ y: Math.max(0, y) });
        });
      },
    }),
    [],
  );

  useEffect(() => {
    // On iOS onLayout fires before the resize is animated, while scrollTo is still clamped to the old size.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      controller.scrollIntoView(focusedView.current),
    );
    return () => subscription.remove();
  }, [controller]);

  return (
    <ScrollControllerContext value={controller}>
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        style={styles.area}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.filling}
        // Above 16 ms Android can drop the last scroll event, which leaves viewport.top stale.
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
          controller.scrollIntoView(focusedView.current);
        }}
      >
        <View ref={content} style={[styles.filling, styles.content]}>
          {children}
        </View>
      </ScrollView>
    </ScrollControllerContext>
  );
}

const styles = StyleSheet.create({
  // Always room for the field being typed in.
  area: { flex: 1, minHeight: 132 },
  filling: { flexGrow: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
});
