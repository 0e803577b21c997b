import { MINUTE } from '../../constants/time';
import type { Command } from '../app/command';
import type { VoiceRequest } from '../device/voice';
import { setupOf } from '../logbook/requirement';
import { readTotals } from '../logbook/totals';
import { startDrive } from '../tracking/commands';
import { progressReply } from './progress';

/** Enough for an unlock and a cold start. A request left at the lock screen must not start a drive later. */
const REQUEST_LIFE = MINUTE;

const logDriving: Command<string> = async (context) => {
  const { alreadyRunning } = await startDrive('voice')(context);
  return alreadyRunning ? 'This drive is already being logged.' : 'Drive started.';
};

const checkProgress: Command<string> = async ({ draft }) =>
  progressReply(await readTotals(draft), setupOf(draft));

/** Does what was asked and gives the reply. A stale request gets neither. */
export function answer({ phrase, at }: VoiceRequest): Command<string | null> {
  return async (context) => {
    if (Math.abs(context.now - at) > REQUEST_LIFE) return null;
    if (!context.draft.read('settings').onboarded) return 'Finish setting up Roadtally first.';
    if (phrase === 'log-driving') return logDriving(context);
    if (phrase === 'check-progress') return checkProgress(context);
    return 'Say “Log driving” or “Check progress”.';
  };
}
