import { usePathname } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { OverlayContext, type Overlays, type ToastMessage } from '../../hooks/useOverlays';
import { ConfirmSheet } from './ConfirmSheet';
import { mergeToasts } from './mergeToasts';
import { Toast } from './Toast';

/** Hosts the app's one sheet and one toast above whichever screen is showing. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { Picker } = useApp().controls;
  const [sheet, setSheet] = useState<ReactNode>(null);
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const clearMessage = useCallback(() => setMessage(null), []);
  const cancelSheet = useRef(() => {});

  // A notification can open another drive, which a question about the last one must not sit over.
  const pathname = usePathname();
  useEffect(() => cancelSheet.current(), [pathname]);

  const overlays = useMemo<Overlays>(() => {
    function ask<Answer>(
      cancelled: Answer,
      render: (onAnswer: (answer: Answer) => void) => ReactNode,
    ): Promise<Answer> {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        function answer(given: Answer): void {
          setSheet(null);
          resolve(given);
        }
        cancelSheet.current();
        cancelSheet.current = () => answer(cancelled);
        setSheet(render(answer));
      });
    }
    return {
      toast: (incoming) => setMessage((visible) => mergeToasts(visible, incoming)),
      confirm: (question) =>
        ask<boolean>(false, (onAnswer) => <ConfirmSheet {...question} onAnswer={onAnswer} />),
      pick: (request) => ask<number | null>(null, (onDone) => <Picker {...request} onDone={onDone} />),
    };
  }, [Picker]);

  return (
    <OverlayContext value={overlays}>
      {/* Were this view flattened away, hiding it would take the whole native stack out of the window. */}
      <View collapsable={false} aria-hidden={sheet !== null} style={styles.screens}>
        {children}
      </View>
      {message && <Toast message={message} onGone={clearMessage} />}
      {sheet}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
