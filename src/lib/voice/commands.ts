import { MINUTE } from '../../constants/time';
import type { Command } from '../app/command';
import type { VoiceRequest } from '../device/voice';
import { setupOf } from '../logbook/requirement';
import { readTotals } from '../logbook/totals';
import { startDrive } from '../tracking/commands';
import { progressReply } from './progress';

export interface Reply {
  text: string;
  failed?: true;
}

/** Enough for an unlock and a cold start. A request left at the lock screen must not start a drive later. */
const REQUEST_LIFE = MINUTE;

const NOT_SET_UP: Reply = { text: 'Finish setting up Roadtally first.', failed: true };
const NOT_UNDERSTOOD: Reply = { text: 'Say “Log driving” or “Check progress”.', failed: true };

const logDriving: Command<Reply> = async (context) => {
  const { alreadyRunning } = await startDrive('voice')(context);
  return { text: alreadyRunning ? 'This drive is already being logged.' : 'Drive started.' };
};

const checkProgress: Command<Reply> = async ({ draft }) => ({
  text: progressReply(await readTotals(draft), setupOf(draft)),
});

/** Does what was asked and gives the reply. A stale request gets neither. */
export function answer({ phrase, at }: VoiceRequest): Command<Reply | null> {
  return async (context) => {
    if (Math.abs(context.now - at) > REQUEST_LIFE) return null;
    if (!context.draft.read('settings').onboarded) return NOT_SET_UP;
    if (phrase === 'log-driving') return logDriving(context);
    if (phrase === 'check-progress') return checkProgress(context);
    return NOT_UNDERSTOOD;
  };
}
