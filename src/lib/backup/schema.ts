import { z } from 'zod';
import { HOUR, LONGEST_DRIVE, MINUTE } from '../../constants/time';
import { MINUTES_PER_DAY } from '../../utils/localTime';
import { LONGEST_LICENCE, LONGEST_NAME, LONGEST_NOTES, MOST_HOURS } from '../logbook/inputs';
import type { RejectedTrip, RequirementSet, Session, Settings, Supervisor } from '../logbook/types';
import { APP } from './format';
import { areSteps } from './steps';
import type { Steps } from './types';

// Format 1. A field that the logbook gains later needs a default here, or else a new format.

const text = (limit: number): z.ZodString =>
  z.string().refine((typed) => typed.length <= limit || [...typed].length <= limit);
const id = z.string().regex(/^[\w-]{1,64}$/);
const instant = z.number().min(0).max(Date.UTC(2200, 0));
const offsetMin = z.int().min(-MINUTES_PER_DAY).max(MINUTES_PER_DAY);
const hours = z.number().min(0).max(MOST_HOURS);
const minutes = z
  .number()
  .min(0)
  .max(MOST_HOURS * 60);
const clockTime = z.iso.time({ precision: -1 });
const position = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

const broughtForward = z
  .object({
    totalMin: minutes,
    nightMin: minutes,
    highwayMin: minutes,
    lessonMin: minutes,
    badWeatherMin: minutes,
    asOf: z.iso.date(),
  })
  .refine(({ asOf, totalMin, ...parts }) => Math.max(...Object.values(parts)) <= totalMin);

const settings: z.ZodType<Settings> = z.object({
  learnerName: text(LONGEST_NAME),
  units: z.enum(['km', 'mi']),
  autoDetect: z.boolean(),
  nightMode: z.enum(['solar', 'region', 'fixed']),
  nightStart: clockTime,
  nightEnd: clockTime,
  nightWindow: z.object({ afterSunsetMin: offsetMin, beforeSunriseMin: offsetMin }),
  onboarded: z.literal(true),
  rulesOff: z.array(z.enum(['dailyCap', 'weeklyCap', 'lessonCredit', 'badWeather'])),
  broughtForward: broughtForward.nullable(),
  backupOfferedAtMin: z.number().min(0),
});

const requirementSet: z.ZodType<RequirementSet> = z.object({
  id,
  label: text(LONGEST_NAME),
  region: z.string().regex(/^[A-Z-]{0,8}$/),
  totalHours: hours.positive(),
  nightHours: hours,
  highwayHours: hours,
  custom: z.boolean(),
});

const supervisor: z.ZodType<Supervisor> = z.object({
  id,
  name: text(LONGEST_NAME).min(1),
  licence: text(LONGEST_LICENCE),
  lastUsedAt: instant,
});

const rejectedTrip: z.ZodType<RejectedTrip> = z.object({
  sessionId: id,
  from: position,
  to: position,
  minuteOfDay: z.int().min(0).max(MINUTES_PER_DAY),
});

/** A detected drive's ends are estimates, so it may run a little over the limit. */
function hasPossibleTimes({ startAt, endAt }: Session): boolean {
  return startAt <= endAt && endAt - startAt <= LONGEST_DRIVE + HOUR;
}

function minutesFitTimes({ startAt, endAt, durationMin, nightMin, highwayMin }: Session): boolean {
  const roundedToATenth = Math.abs(durationMin - (endAt - startAt) / MINUTE) < 0.06;
  return roundedToATenth && Math.max(nightMin, highwayMin) <= durationMin;
}

function hasPossibleStatus({ status, removal, doubt }: Session): boolean {
  return (status === 'discarded') === (removal !== null) && !(status === 'saved' && doubt);
}

const session: z.ZodType<Session> = z
  .object({
    id,
    startAt: instant,
    endAt: instant,
    startOffsetMin: offsetMin,
    endOffsetMin: offsetMin,
    source: z.enum(['auto', 'manual', 'voice']),
    status: z.enum(['pending', 'saved', 'discarded']),
    distanceM: z.number().min(0).max(1e8),
    distanceIncomplete: z.boolean(),
    durationMin: minutes,
    nightMin: minutes,
    highwayMin: minutes,
    overridden: z.boolean(),
    supervisorId: id.nullable(),
    supervisorName: text(LONGEST_NAME),
    supervisorLicence: text(LONGEST_LICENCE),
    notes: text(LONGEST_NOTES),
    lesson: z.boolean(),
    badWeather: z.boolean(),
    autoSaved: z.boolean(),
    unchecked: z.boolean(),
    doubt: z.enum(['bicycle', 'left-running', 'regular-trip', 'overlap']).nullable(),
    typedIn: z.boolean(),
    edited: z.boolean(),
    outline: z.string().regex(/^(\d+,\d+( |$))*$/),
    startPlace: position.nullable(),
    endPlace: position.nullable(),
    removal: z
      .object({
        at: instant,
        reason: z.enum(['deleted', 'discarded', 'passenger']),
        from: z.enum(['pending', 'saved']),
      })
      .nullable(),
    createdAt: instant,
    updatedAt: instant,
  })
  .refine(hasPossibleTimes, { path: ['times'] })
  .refine(minutesFitTimes, { path: ['minutes'] })
  .refine(hasPossibleStatus, { path: ['status'] });

export const labelLine = z.object({ app: z.literal(APP), format: z.int().positive() });

export const setupLine = z.object({
  madeAt: instant,
  settings,
  requirementSet,
  supervisors: z.array(supervisor),
  rejectedTrips: z.array(rejectedTrip),
});

export const driveLine = z.object({ session, route: z.custom<Steps>(areSteps) });

export const checksumLine = z.object({ crc32: z.int() });
