export interface Notice {
  id: string;
  title: string;
  body: string;
  silent: boolean;
  /** The drive that a tap opens. Without one, a tap opens Home. */
  sessionId: string | null;
}

/** A notice that the phone has, waiting for its time or already in the tray. */
export interface HeldNotice extends Pick<Notice, 'id' | 'sessionId'> {
  /** Null once it is showing. */
  scheduledAt: number | null;
}

/** Showing or scheduling a notice replaces any with its id. */
export interface Notifier {
  held(): Promise<HeldNotice[]>;
  show(notice: Notice): Promise<void>;
  schedule(notice: Notice, at: number): Promise<void>;
  withdraw(id: string): Promise<void>;
  withdrawAll(): Promise<void>;
  /** Calls back once for each tap, the one that launched the app included. Returns its unsubscribe. */
  onTap(listener: (sessionId: string | null) => void): () => void;
}
