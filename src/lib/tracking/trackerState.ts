export interface TrackerState {
  activeSessionId: string | null;
}

export const IDLE_TRACKER: TrackerState = { activeSessionId: null };
