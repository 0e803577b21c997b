import { METRES_PER_UNIT } from '../../utils/format';
import { inBatches, type OnProgress } from '../../utils/inBatches';
import { dayOfDrive, isoOfDay, isoOfMinute, minuteOfDay } from '../../utils/localTime';
import type { Session, Units } from '../logbook/types';
import type { Extract } from './extract';

/** Excel reads a file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Spreadsheets may skip leading spaces, and East Asian ones take full-width signs too. */
const STARTS_A_FORMULA = /^[\s\p{Cc}\p{Cf}]*[=+\-@]/u;

function asText(typed: string): string {
  return STARTS_A_FORMULA.test(typed.normalize('NFKC')) ? `'${typed}` : typed;
}

/** Cut off at a millionth, so that no rows add up to more than was driven, and a year's lose under a second. */
function asHours(minutes: number): string {
  const tenthsOfAMinute = Math.round(minutes * 10);
  return String(Math.floor((tenthsOfAMinute * 1e6) / 600) / 1e6);
}

/** Nothing here follows the phone's locale. */
const COLUMNS: Record<string, (session: Session, units: Units) => string> = {
  date: (session) => isoOfDay(dayOfDrive(session)),
  start: ({ startAt, startOffsetMin }) => isoOfMinute(minuteOfDay(startAt, startOffsetMin)),
  end: ({ endAt, endOffsetMin }) => isoOfMinute(minuteOfDay(endAt, endOffsetMin)),
  duration_h: ({ durationMin }) => asHours(durationMin),
  distance: ({ distanceM }, units) => (distanceM / METRES_PER_UNIT[units]).toFixed(2),
  night_h: ({ nightMin }) => asHours(nightMin),
  highway_h: ({ highwayMin }) => asHours(highwayMin),
  supervisor: ({ supervisorName }) => asText(supervisorName),
  notes: ({ notes }) => asText(notes),
  source: ({ source }) => source,
};

function lineOf(fields: string[]): string {
  return `${fields.map((field) => `"${field.replaceAll('"', '""')}"`).join(',')}\r\n`;
}

export async function csvOf({ sessions, settings }: Extract, onProgress?: OnProgress): Promise<string> {
  const rowOf = (session: Session): string =>
    lineOf(Object.values(COLUMNS).map((field) => field(session, settings.units)));
  const rows = await inBatches(sessions, (batch) => batch.map(rowOf), onProgress);
  return BYTE_ORDER_MARK + lineOf(Object.keys(COLUMNS)) + rows.join('');
}
