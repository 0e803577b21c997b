export interface Clock {
  now(): number;
  /** Minutes east of UTC in the phone's zone at that instant. */
  utcOffsetMin(at: number): number;
  /** Milliseconds since the phone started, sleep included. Setting the clock leaves it alone. */
  uptime(): number;
  /** Equal values mean that the phone has not restarted. Different values prove nothing, and nor does null. */
  getBootId(): string | null;
}

/** Implemented in plugins/native. */
interface NativeUptimeModule {
  read(): number;
  readBootId(): string | null;
}

/** A build without our native modules still logs drives, but notices neither reboots nor clock jumps. */
export function systemClock(UptimeModule: NativeUptimeModule | null): Clock {
  return {
    now: () => Date.now(),
    utcOffsetMin: (at) => 0 - new Date(at).getTimezoneOffset(),
    uptime: () => UptimeModule?.read() ?? Date.now(),
    getBootId: () => UptimeModule?.readBootId() ?? null,
  };
}
