/** In points. */
export interface Paper {
  width: number;
  height: number;
}

/** A file to be made. Its name holds nothing that the user typed. */
export type OutgoingFile =
  | { kind: 'csv' | 'backup'; name: string; text: string }
  | { kind: 'pdf'; name: string; html: string; paper: Paper };

export type PickedFile = { text: string } | { problem: 'too-large' | 'unreadable' };

/** Files live in the app's cache, which no cloud backup takes. */
export interface Files {
  /** Replaces the last file of its kind. */
  make(file: OutgoingFile): Promise<void>;
  /** Opens the share sheet, or rejects if there is none. The phone never says whether the file was sent. */
  share(file: OutgoingFile): Promise<void>;
  /** Null if the user backed out. A file over the limit is not read. */
  pick(mostBytes: number): Promise<PickedFile | null>;
  /** Deletes every file that the app has made or been given a copy of. */
  purge(): Promise<void>;
}
