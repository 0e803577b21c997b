export interface Clock {
  now(): number;
  /** Minutes east of UTC in the phone's zone at that instant. */
  utcOffsetMin(at: number): number;
  /** Milliseconds since the phone started, sleep included. Setting the clock leaves it alone. */
  uptime(): number;
  /** Equal non-null values mean that the phone has not restarted. On iOS it may differ per process. */
  getBootId(): string | null;
}

/** Implemented in plugins/native. */
interface NativeUptimeModule {
  read(): number;
  readBootId(): string | null;
}

/** A build without our native modules still logs drives, but notices neither reboots nor clock jumps. */
export function createSystemClock(UptimeModule: NativeUptimeModule | null): Clock {
  // A process never outlives a boot, so one native call is enough.
  const bootId = UptimeModule?.readBootId() ?? null;
  return {
    now: () => Date.now(),
    utcOffsetMin: (at) => 0 - new Date(at).getTimezoneOffset(),
    uptime: () => UptimeModule?.read() ?? Date.now(),
    getBootId: () => bootId,
  };
}
