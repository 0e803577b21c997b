export interface Clock {
  now(): number;
  /** Minutes east of UTC in the phone's zone at that instant. */
  utcOffsetMin(at: number): number;
  /** Milliseconds that the phone has been awake. It falls only at a reboot. */
  uptime(): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  utcOffsetMin: (at) => 0 - new Date(at).getTimezoneOffset(),
  // React Native counts this from the phone's boot, not from the app's start.
  uptime: () => performance.now(),
};
