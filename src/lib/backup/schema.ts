import * as v from 'valibot';
import { HOUR, LONGEST_DRIVE, MINUTE } from '../../constants/time';
import { dayFromIso, isoOfDay, MINUTES_PER_DAY } from '../../utils/localTime';
import { LONGEST_LICENCE, LONGEST_NAME, LONGEST_NOTES, MOST_HOURS } from '../logbook/inputs';
import type {
  RejectedTrip,
  RequirementSet,
  Session,
  Settings,
  Supervisor,
  Tombstone,
} from '../logbook/types';
import { APP } from './format';
import { areSteps } from './steps';
import type { Steps } from './types';

// Format 1. A field that the logbook gains later needs a default here, or else a new format.
// No limit here may ever be lowered, including those shared with the forms.

const text = (limit: number): v.GenericSchema<string> => v.pipe(v.string(), v.maxCodePoints(limit));
const matching = (pattern: RegExp): v.GenericSchema<string> => v.pipe(v.string(), v.regex(pattern));
const between = (least: number, most: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));

const id = matching(/^[\w-]{1,64}$/);
const instant = between(0, Date.UTC(2200, 0));
const offsetMin = v.pipe(between(-MINUTES_PER_DAY, MINUTES_PER_DAY), v.integer());
const hours = between(0, MOST_HOURS);
const minutes = between(0, MOST_HOURS * 60);
const clockTime = v.pipe(v.string(), v.isoTime());
const removalReason = v.picklist(['deleted', 'discarded', 'passenger']);
const position = v.object({ lat: between(-90, 90), lon: between(-180, 180) });

/** The pattern of a date lets 31 February through. */
function isInCalendar(iso: string): boolean {
  const day = dayFromIso(iso);
  return Number.isInteger(day) && isoOfDay(day) === iso;
}

const broughtForward = v.pipe(
  v.object({
    totalMin: minutes,
    nightMin: minutes,
    highwayMin: minutes,
    lessonMin: minutes,
    badWeatherMin: minutes,
    asOf: v.pipe(v.string(), v.isoDate(), v.check(isInCalendar)),
  }),
  v.check(({ asOf, totalMin, ...parts }) => Math.max(...Object.values(parts)) <= totalMin),
);

const settings: v.GenericSchema<Settings> = v.object({
  learnerName: text(LONGEST_NAME),
  units: v.picklist(['km', 'mi']),
  autoDetect: v.boolean(),
  nightMode: v.picklist(['solar', 'region', 'fixed']),
  nightStart: clockTime,
  nightEnd: clockTime,
  nightWindow: v.object({ afterSunsetMin: offsetMin, beforeSunriseMin: offsetMin }),
  onboarded: v.literal(true),
  rulesOff: v.array(v.picklist(['dailyCap', 'weeklyCap', 'lessonCredit', 'badWeather'])),
  broughtForward: v.nullable(broughtForward),
  backupOfferedAtMin: between(0, Number.MAX_VALUE),
});

const requirementSet: v.GenericSchema<RequirementSet> = v.object({
  id,
  label: text(LONGEST_NAME),
  region: matching(/^[A-Z-]{0,8}$/),
  totalHours: v.pipe(hours, v.gtValue(0)),
  nightHours: hours,
  highwayHours: hours,
  custom: v.boolean(),
});

const supervisor: v.GenericSchema<Supervisor> = v.object({
  id,
  name: v.pipe(text(LONGEST_NAME), v.nonEmpty()),
  licence: text(LONGEST_LICENCE),
  lastUsedAt: instant,
  editedAt: instant,
});

const rejectedTrip: v.GenericSchema<RejectedTrip> = v.object({
  sessionId: id,
  from: position,
  to: position,
  minuteOfDay: v.pipe(between(0, MINUTES_PER_DAY), v.integer()),
});

const tombstone: v.GenericSchema<Tombstone> = v.object({ id, userActionAt: instant, reason: removalReason });

const sessionFields = v.object({
  id,
  startAt: instant,
  endAt: instant,
  startOffsetMin: offsetMin,
  endOffsetMin: offsetMin,
  source: v.picklist(['auto', 'manual', 'voice']),
  status: v.picklist(['pending', 'saved', 'discarded']),
  distanceM: between(0, 1e8),
  distanceIncomplete: v.boolean(),
  durationMin: minutes,
  nightMin: minutes,
  highwayMin: minutes,
  overridden: v.boolean(),
  supervisorId: v.nullable(id),
  supervisorName: text(LONGEST_NAME),
  supervisorLicence: text(LONGEST_LICENCE),
  notes: text(LONGEST_NOTES),
  lesson: v.boolean(),
  badWeather: v.boolean(),
  autoSaved: v.boolean(),
  unchecked: v.boolean(),
  doubt: v.nullable(v.picklist(['bicycle', 'left-running', 'regular-trip', 'overlap'])),
  typedIn: v.boolean(),
  edited: v.boolean(),
  outline: matching(/^(\d+,\d+( |$))*$/),
  startPlace: v.nullable(position),
  endPlace: v.nullable(position),
  removal: v.nullable(
    v.object({
      at: instant,
      reason: removalReason,
      from: v.picklist(['pending', 'saved']),
    }),
  ),
  createdAt: instant,
  updatedAt: instant,
  reviewedAt: instant,
  userActionAt: instant,
});

type Fields = v.InferOutput<typeof sessionFields>;

/** A detected drive's ends are estimates, so it may run a little over the limit. */
function hasPossibleTimes({ startAt, endAt }: Fields): boolean {
  return startAt <= endAt && endAt - startAt <= LONGEST_DRIVE + HOUR;
}

function minutesFitTimes({ startAt, endAt, durationMin, nightMin, highwayMin }: Fields): boolean {
  const roundedToATenth = Math.abs(durationMin - (endAt - startAt) / MINUTE) < 0.06;
  return roundedToATenth && Math.max(nightMin, highwayMin) <= durationMin;
}

function hasPossibleStatus({ status, removal, doubt }: Fields): boolean {
  return (status === 'discarded') === (removal !== null) && !(status === 'saved' && doubt);
}

const session: v.GenericSchema<Session> = v.pipe(
  sessionFields,
  v.check(hasPossibleTimes),
  v.check(minutesFitTimes),
  v.check(hasPossibleStatus),
);

export const labelLine = v.object({
  app: v.literal(APP),
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const setupLine = v.object({
  madeAt: instant,
  settings,
  requirementSet,
  supervisors: v.array(supervisor),
  rejectedTrips: v.array(rejectedTrip),
  tombstones: v.array(tombstone),
});

export const driveLine = v.object({ session, route: v.custom<Steps>(areSteps) });

export const checksumLine = v.object({ crc32: v.number() });
