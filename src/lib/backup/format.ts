import { bstr as crc32 } from 'crc-32';

// A backup is JSON Lines: a label, the logbook's setup, one line for each drive, and a checksum.

export const APP = 'roadtally';
export const FORMAT = 1;

/** Room for about 2,500 hours of driving. */
export const LARGEST_BACKUP_MB = 50;
export const LARGEST_BACKUP_BYTES = LARGEST_BACKUP_MB * 1e6;

/** Plain ASCII, so that no program's guess at the encoding can change a name. */
export function lineOf(value: unknown): string {
  const escape = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(value).replace(/[^ -~]/g, escape);
}

/** The CRC-32 of lines without their endings. It can carry on from that of the lines before. */
export function checksumOf(lines: readonly string[], before = 0): number {
  return lines.reduce((checksum, line) => crc32(line, checksum) >>> 0, before);
}
