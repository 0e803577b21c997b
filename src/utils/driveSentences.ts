import type { Doubt, RemovalReason, Session } from '../lib/logbook/types';

const drives = (count: number): string => (count === 1 ? 'Drive' : `${count} drives`);

export function removedSentence(count: number, reason: RemovalReason): string {
  if (reason === 'deleted') return `${drives(count)} deleted`;
  // Only rides are discarded several at a time.
  return count === 1 ? 'Drive discarded' : `${count} trips discarded`;
}

export function restoredSentence(restored: readonly Session[]): string {
  const overlapping = restored.some((session) => session.doubt === 'overlap');
  return `${drives(restored.length)} restored${overlapping ? ' as pending, because of an overlap' : ''}`;
}

export function sourceWords({ source, typedIn }: Session): string {
  if (typedIn) return 'Manual entry';
  return { auto: 'Detected', manual: 'Manual start', voice: 'Voice-started' }[source];
}

export const NOT_DRIVING = 'Not driving / I was a passenger';

export interface DoubtWords {
  /** For a list. */
  short: string;
  question: string;
  reason: string;
  no: string;
}

export const DOUBT_WORDS: Record<Doubt, DoubtWords> = {
  bicycle: {
    short: 'Bike ride?',
    question: 'Were you driving?',
    reason: 'This looks like a bike ride, so it counts only if you say so.',
    no: 'No, I wasn’t driving',
  },
  'regular-trip': {
    short: 'Usual trip?',
    question: 'Were you driving this time?',
    reason: 'You’ve made this trip before without driving, so it counts only if you say so.',
    no: NOT_DRIVING,
  },
  'left-running': {
    short: 'Left running?',
    question: 'Was this left running?',
    reason: 'It may have gone on after you parked. Check the times, and save only what you drove.',
    no: NOT_DRIVING,
  },
  overlap: {
    short: 'Overlap',
    question: 'Is this already in your logbook?',
    reason: 'It overlaps a saved drive. No minute counts twice, so only the rest can be saved.',
    no: 'Yes, discard this copy',
  },
};
