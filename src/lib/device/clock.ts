export interface Clock {
  now(): number;
  /** Minutes east of UTC in the phone's zone at that instant. */
  utcOffsetMin(at: number): number;
  /** Milliseconds since the phone started, sleep included. Setting the clock leaves it alone. */
  uptime(): number;
}

/** A build without our native modules still logs drives, but notices neither reboots nor clock jumps. */
export function systemClock(UptimeModule: { read(): number } | null): Clock {
  return {
    now: () => Date.now(),
    utcOffsetMin: (at) => 0 - new Date(at).getTimezoneOffset(),
    uptime: () => UptimeModule?.read() ?? Date.now(),
  };
}
