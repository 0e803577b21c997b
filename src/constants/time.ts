export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** No drive is longer, whether it is typed in or left running. */
export const LONGEST_DRIVE = 12 * HOUR;
