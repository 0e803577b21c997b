import type { ToastMessage } from '../../hooks/useOverlays';
import { removedSentence } from '../../utils/driveSentences';

/** Returns the toast that replaces `visible`. If both offer Undo, the result restores the sessions of both. */
export function mergeToasts(visible: ToastMessage | null, incoming: ToastMessage): ToastMessage {
  if (!visible?.undo || !incoming.undo) return incoming;
  const ids = [...new Set([...incoming.undo.ids, ...visible.undo.ids])];
  return {
    ...incoming,
    text: incoming.failed ? incoming.text : removedSentence(ids.length, incoming.undo.reason),
    undo: { ...incoming.undo, ids },
  };
}
