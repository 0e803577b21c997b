import { expoVoice } from './voice';

test('a build without the voice module has no requests, and keeps working', async () => {
  const voice = expoVoice({ VoiceModule: null });
  expect(voice.takeRequest()).toBeNull();
  expect(voice.onRequest(() => {})).not.toThrow();
  await expect(voice.keepProgress('You have 1 of 50 hours, 0 at night.')).resolves.toBeUndefined();
});
