export interface Lifecycle {
  isOnScreen(): boolean;
  /** Returns a function that unsubscribes. */
  onChange(listener: () => void): () => void;
}
