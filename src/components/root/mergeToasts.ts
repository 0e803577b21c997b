import type { ToastMessage } from '../../hooks/useOverlays';

/** Returns the toast that replaces `visible`. If both offer Undo, the result restores the sessions of both. */
export function mergeToasts(visible: ToastMessage | null, incoming: ToastMessage): ToastMessage {
  if (!visible?.undo || !incoming.undo) return incoming;
  const ids = [...incoming.undo.ids, ...visible.undo.ids];
  return {
    ...incoming,
    text: incoming.failed ? incoming.text : `${ids.length} drives removed`,
    undo: { ...incoming.undo, ids },
  };
}
