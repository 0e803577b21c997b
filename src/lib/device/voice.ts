export interface VoiceRequest {
  /** "log-driving" or "check-progress". Google Assistant passes on other words as it heard them. */
  phrase: string;
  at: number;
}

/** Siri, Google Assistant and the launcher's shortcuts. Their requests never travel as links. */
export interface Voice {
  /** Gives the request that is waiting, once. */
  takeRequest(): VoiceRequest | null;
  /** Calls back when a request starts waiting. Returns a function that unsubscribes. */
  onRequest(listener: () => void): () => void;
  speak(reply: string): void;
  /** iOS only: leaves the sentence that Siri speaks without opening the app. Null takes it away. */
  keepProgress(reply: string | null): Promise<void>;
}
