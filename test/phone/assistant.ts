import type { VoiceModule } from '../../src/lib/device/expo/modules';
import type { VoiceRequest } from '../../src/lib/device/voice';
import type { System } from './system';

export const SIRI_WITHOUT_PROGRESS = 'Open Roadtally first, then ask again.';

export type Assistant = ReturnType<typeof createAssistant>;

/** Siri or Google Assistant, with the code of plugins/native and the phone's speaker. */
export function createAssistant(system: System, openApp: () => Promise<unknown>) {
  const requestListeners = new Set<() => void>();
  const replyListeners = new Set<(reply: string) => void>();
  const replies: string[] = [];
  let waiting: VoiceRequest | null = null;
  let progressFile: string | null = null;

  function speak(reply: string) {
    replies.push(reply);
    replyListeners.forEach((listener) => listener(reply));
  }

  function post(phrase: string) {
    waiting = { phrase, at: system.now };
    requestListeners.forEach((listener) => listener());
  }

  const voiceModule: VoiceModule = {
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
    modules: { VoiceModule: voiceModule, Speech: { speak } },
    /** All that the phone has said aloud, oldest first. */
    replies,
    onReply(listener: (reply: string) => void) {
      replyListeners.add(listener);
      return () => void replyListeners.delete(listener);
    },
    /** Asks at the lock screen, and leaves the phone locked. */
    sayWhileLocked: post,
    async say(phrase: string) {
      const siri = system.manner !== 'android';
      if (siri && phrase === 'check-progress') return speak(progressFile ?? SIRI_WITHOUT_PROGRESS);
      post(phrase);
      await openApp();
    },
    forgetProcess() {
      waiting = null;
      requestListeners.clear();
    },
  };
}
