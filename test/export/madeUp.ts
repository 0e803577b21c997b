import { HOUR, MINUTE, SECOND } from '../../src/constants/time';
import { logbookOf } from '../../src/lib/backup/holdings';
import { stepsOf } from '../../src/lib/backup/steps';
import type { Backup, Holdings } from '../../src/lib/backup/types';
import type { TrackPoint } from '../../src/lib/conditions/geo';
import { exportFile, type ExportRequest } from '../../src/lib/export/exportFile';
import { extractOf, type Extract } from '../../src/lib/export/extract';
import { CUSTOM_SET, DEFAULT_SETTINGS } from '../../src/lib/logbook/defaults';
import { toTenth } from '../../src/lib/logbook/minutes';
import { presetById } from '../../src/lib/logbook/presets';
import { setOfPreset } from '../../src/lib/logbook/requirement';
import { creditTo } from '../../src/lib/logbook/supervisors';
import type { BroughtForward, Session, Settings, Supervisor } from '../../src/lib/logbook/types';
import type { OnProgress } from '../../src/utils/inBatches';
import { dayFromIso, type DayRange } from '../../src/utils/localTime';

/** Half past seven on 1 January 2023 in Brisbane, early enough for 3,000 drives to be in the past. */
const FIRST_START = Date.parse('2023-01-01T07:30+10:00');

const SUPERVISORS: Supervisor[] = [
  { id: 'mum', name: 'Mum', licence: '12345678', lastUsedAt: FIRST_START + HOUR, editedAt: 0 },
  { id: 'dad', name: 'Dad', licence: '', lastUsedAt: FIRST_START, editedAt: 0 },
];

export const PAPER_HOURS: BroughtForward = {
  totalMin: 1320,
  nightMin: 240,
  highwayMin: 60,
  lessonMin: 0,
  badWeatherMin: 0,
  asOf: '2022-12-20',
};

export interface Recipe {
  drives: number;
  preset?: string;
  settings?: Partial<Settings>;
  each?(index: number): Partial<Session>;
}

/** Two a day, of 24 minutes on average: 300 drives make about 120 hours. */
function driveAt(index: number, changes: Partial<Session> = {}): Session {
  const { startAt = FIRST_START + index * 12 * HOUR, durationMin = (90 + ((index * 137) % 301)) / 10 } =
    changes;
  const endAt = startAt + Math.round(durationMin * MINUTE);
  return {
    id: `drive-${index}`,
    startAt,
    endAt,
    startOffsetMin: 600,
    endOffsetMin: 600,
    source: 'auto',
    status: 'saved',
    distanceM: Math.round(durationMin * 700),
    distanceIncomplete: false,
    durationMin,
    nightMin: index % 2 === 1 ? durationMin : 0,
    highwayMin: index % 3 === 2 ? toTenth(durationMin / 2) : 0,
    overridden: false,
    ...creditTo(SUPERVISORS[index % 3 === 1 ? 1 : 0]),
    notes: '',
    lesson: false,
    badWeather: false,
    autoSaved: false,
    unchecked: false,
    doubt: null,
    typedIn: false,
    edited: false,
    outline: '0,48 20,30 48,0',
    startPlace: { lat: -27.47, lon: 153.03 },
    endPlace: { lat: -27.38, lon: 153.12 },
    removal: null,
    createdAt: startAt,
    updatedAt: endAt,
    reviewedAt: endAt,
    userActionAt: endAt,
    ...changes,
  };
}

/** A winding road with a fix about every five seconds, as uneven as a real one. */
function trackFor({ startAt, endAt }: Session): TrackPoint[] {
  return Array.from({ length: (endAt - startAt) / (5 * SECOND) }, (_, step) => ({
    t: startAt + step * 5 * SECOND + ((step * 7) % 40),
    lat: -27.47 + step * 0.0003 + Math.sin(step / 9) * 0.002,
    lon: 153.03 + step * 0.0003 + Math.sin(step / 14) * 0.004,
    speedMps: 12 + Math.sin(step / 3) * 6,
    accuracyM: 4 + (step % 5),
  }));
}

export function madeUpLogbook({ drives, preset = '', settings, each }: Recipe): Holdings {
  const region = presetById(preset);
  return {
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...settings },
    requirementSet: region ? setOfPreset(region, 50) : { ...CUSTOM_SET, totalHours: 50 },
    sessions: Array.from({ length: drives }, (_, index) => driveAt(index, each?.(index))),
    supervisors: SUPERVISORS,
    rejectedTrips: [],
    tombstones: [],
  };
}

export function madeUpBackup(recipe: Recipe): Backup {
  const holdings = madeUpLogbook(recipe);
  const tracks = new Map(holdings.sessions.map((session) => [session.id, stepsOf(trackFor(session))]));
  return { ...holdings, madeAt: FIRST_START, tracks, impossibleDrives: 0 };
}

const REQUEST: ExportRequest = {
  format: 'pdf',
  withNotes: true,
  locale: { languageTag: 'en-AU', country: 'AU', uses24HourClock: false },
  today: dayFromIso('2027-03-02'),
};

interface Options extends Partial<ExportRequest> {
  range?: DayRange;
  onProgress?: OnProgress;
}

/** `content` is the CSV, or the PDF's HTML. */
export async function exported(holdings: Holdings, { range, onProgress, ...request }: Options = {}) {
  const extract = extractOf(logbookOf(holdings), range) as Extract;
  const file = await exportFile(extract, { ...REQUEST, ...request }, onProgress);
  return { ...file, content: file.kind === 'pdf' ? file.html : file.text };
}
