import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useOverlays } from './useOverlays';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Asks before unsaved edits are left behind. Returns a way to leave that does not ask. */
export function useLeave(hasEdits: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const finished = useRef(false);

  usePreventRemove(hasEdits, async ({ data }) => {
    const agreed =
      finished.current ||
      (await confirm({
        title: 'Leave without saving?',
        body: 'Your changes here will be lost.',
        yes: 'Leave',
        no: 'Keep editing',
        destructive: true,
      }));
    if (agreed) navigation.dispatch(data.action);
  });

  return () => {
    if (finished.current) return;
    finished.current = true;
    goBack();
  };
}
