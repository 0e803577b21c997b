import { formatDuration } from '../../utils/format';
import type { Notice } from '../device/notifier';
import type { Session } from '../logbook/types';
import { STORAGE_FULL_MESSAGE } from '../storage/errors';

// These can be read on a locked phone, so none names a place.

/** Scheduled while the drive is still open, when its length is not known. */
export function fallbackNotice(sessionId: string): Notice {
  return {
    id: `drive-${sessionId}`,
    title: 'Drive finished',
    body: 'Tap to review and save it.',
    silent: true,
    sessionId,
  };
}

/** It shares the fallback's id, so that a drive never has both. */
export function reviewNotice(session: Session, silent: boolean): Notice {
  const notice = { ...fallbackNotice(session.id), silent };
  const duration = formatDuration(session.durationMin);
  return session.doubt
    ? { ...notice, title: `Trip of ${duration} to check`, body: 'Tap to say whether it counts.' }
    : { ...notice, title: `${notice.title}: ${duration}` };
}

export const LEFT_RUNNING_NOTICE: Notice = {
  id: 'left-running',
  title: 'A drive is still recording',
  body: 'If you have finished, open Roadtally and stop it.',
  silent: true,
  sessionId: null,
};

export const REOPEN_NOTICE: Notice = {
  id: 'reopen',
  title: 'Open Roadtally to keep logging',
  body: 'Your phone may have paused drive detection. Opening the app starts it again.',
  silent: true,
  sessionId: null,
};

const STORAGE_WORDS = {
  low: { title: 'Your phone is full', body: 'There is room for one more long drive. Free up space soon.' },
  full: { title: STORAGE_FULL_MESSAGE, body: 'Your latest driving may be lost until there is room for it.' },
};

export function storageNotice(level: 'low' | 'full'): Notice {
  return { id: `storage-${level}`, ...STORAGE_WORDS[level], silent: true, sessionId: null };
}
