import type * as ExpoSpeech from 'expo-speech';
import type { Voice } from '../voice';

/** Our own native module, from plugins/native. */
export interface VoiceModule extends Pick<Voice, 'takeRequest' | 'keepProgress'> {
  addListener(event: 'onVoiceRequest', listener: () => void): { remove(): void };
}

export function expoVoice(native: VoiceModule, Speech: Pick<typeof ExpoSpeech, 'speak'>): Voice {
  return {
    takeRequest: () => native.takeRequest(),
    onRequest(listener) {
      const subscription = native.addListener('onVoiceRequest', listener);
      return () => subscription.remove();
    },
    // In an audio session of its own, the reply lowers the car's music and does not stop it.
    speak: (reply) => Speech.speak(reply, { language: 'en', useApplicationAudioSession: false }),
    keepProgress: (reply) => native.keepProgress(reply),
  };
}
