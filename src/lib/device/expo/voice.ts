import type { Voice } from '../voice';
import type { ExpoModules } from './modules';

export function expoVoice({ Speech, VoiceModule }: ExpoModules): Voice {
  return {
    takeRequest: () => VoiceModule?.takeRequest() ?? null,
    onRequest(listener) {
      const subscription = VoiceModule?.addListener('onVoiceRequest', listener);
      return () => subscription?.remove();
    },
    // In an audio session of its own, the reply lowers the car's music and does not stop it.
    speak: (reply) => Speech.speak(reply, { language: 'en', useApplicationAudioSession: false }),
    keepProgress: async (reply) => VoiceModule?.keepProgress(reply),
  };
}
