import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useApp } from '../../hooks/useApp';
import { OverlayContext, type Overlays, type ToastMessage } from '../../hooks/useOverlays';
import { ConfirmSheet } from './ConfirmSheet';
import { Toast } from './Toast';

/** Hosts the app's one sheet and one toast above whichever screen is showing. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { Picker } = useApp().controls;
  const [sheet, setSheet] = useState<ReactNode>(null);
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const clearMessage = useCallback(() => setMessage(null), []);

  const overlays = useMemo<Overlays>(() => {
    function ask<Answer>(render: (onAnswer: (answer: Answer) => void) => ReactNode): Promise<Answer> {
      Keyboard.dismiss();
      return new Promise((resolve) => {
        setSheet(
          render((answer) => {
            setSheet(null);
            resolve(answer);
          }),
        );
      });
    }
    return {
      toast: setMessage,
      confirm: (question) => ask((onAnswer) => <ConfirmSheet {...question} onAnswer={onAnswer} />),
      pick: (request) => ask((onDone) => <Picker {...request} onDone={onDone} />),
    };
  }, [Picker]);

  return (
    <OverlayContext value={overlays}>
      <View aria-hidden={sheet !== null} style={styles.screens}>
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
