export interface Notice {
  id: string;
  title: string;
  body: string;
  silent: boolean;
  /** The drive that a tap opens. Without one, a tap opens Home. */
  sessionId: string | null;
}

export interface Notifier {
  show(notice: Notice): Promise<void>;
  schedule(notice: Notice, at: number): Promise<void>;
  withdraw(id: string): Promise<void>;
  withdrawAll(): Promise<void>;
  /** Calls back once for each tap, the one that launched the app included. Returns its unsubscribe. */
  onTap(listener: (sessionId: string | null) => void): () => void;
}
