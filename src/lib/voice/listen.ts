import type { App } from '../app/createApp';
import { answer, type Reply } from './commands';

const UNREADABLE: Reply = { text: 'Roadtally couldn’t read your logbook.', failed: true };

/** Answers each request aloud, the one that launched the app included. Returns a function that stops. */
export function listenForVoice({ device, send }: App, showReply: (reply: Reply) => void): () => void {
  async function answerWaiting(): Promise<void> {
    // Android lets the location service start only while the app is on screen.
    const request = device.lifecycle.isOnScreen() ? device.voice.takeRequest() : null;
    if (!request) return;
    const reply = await send(answer(request)).catch(() => UNREADABLE);
    if (!reply) return;
    device.voice.speak(reply.text);
    showReply(reply);
  }

  const subscriptions = [device.voice.onRequest(answerWaiting), device.lifecycle.onChange(answerWaiting)];
  void answerWaiting();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
