/** The whole vocabulary: a phone that buzzes at everything says nothing. */
export interface Haptics {
  saved(): void;
  removed(): void;
  refused(): void;
}
