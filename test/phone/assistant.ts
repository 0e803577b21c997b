import type { Device } from '../../src/lib/device/device';
import type { VoiceModule } from '../../src/lib/device/expo/voice';
import type { VoiceRequest } from '../../src/lib/device/voice';

export const SIRI_WITHOUT_PROGRESS = 'Open Roadtally first, then ask again.';

interface Host {
  system: Device['system'];
  now(): number;
  /** Brings the app to the screen, launching it if need be. */
  openApp(): unknown;
}

/** Siri or Google Assistant, with the code of plugins/native and the phone's speaker. */
export function createAssistant({ system, now, openApp }: Host) {
  const requestListeners = new Set<() => void>();
  const replyListeners = new Set<(reply: string) => void>();
  const replies: string[] = [];
  let waiting: VoiceRequest | null = null;
  let progressFile: string | null = null;

  function speak(reply: string) {
    replies.push(reply);
    replyListeners.forEach((listener) => listener(reply));
  }

  const native: VoiceModule = {
    takeRequest() {
      const request = waiting;
      waiting = null;
      return request;
    },
    addListener(_event, listener) {
      requestListeners.add(listener);
      return { remove: () => requestListeners.delete(listener) };
    },
    async keepProgress(reply) {
      progressFile = reply;
    },
  };

  return {
    modules: { VoiceModule: native, Speech: { speak } },
    /** All that the phone has said aloud, oldest first. */
    replies,
    progressFile: () => progressFile,
    onReply(listener: (reply: string) => void) {
      replyListeners.add(listener);
      return () => void replyListeners.delete(listener);
    },
    async say(phrase: string) {
      if (system === 'ios' && phrase === 'check-progress')
        return speak(progressFile ?? SIRI_WITHOUT_PROGRESS);
      waiting = { phrase, at: now() };
      requestListeners.forEach((listener) => listener());
      await openApp();
    },
  };
}
