import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import * as v from 'valibot';
import type { Activity, Fix } from '../../src/lib/detection/types';

export interface Trace {
  id: string;
  timeZone: string;
  /** In the order delivered. */
  fixes: Fix[];
  activities: Activity[];
}

/** A file cannot be replayed. The message names the cause. */
export class TraceError extends Error {}

/** A GPS logger states no accuracy. */
const LOGGER_ACCURACY_M = 10;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const NOT_MILLISECONDS = 'expected a time in milliseconds since 1970';
const epochMs = v.pipe(
  v.number(),
  v.minValue(Date.UTC(1980, 0), NOT_MILLISECONDS),
  v.maxValue(Date.UTC(2200, 0), NOT_MILLISECONDS),
);
const activityKind = v.picklist(['automotive', 'cycling', 'walking', 'running', 'stationary', 'unknown']);

const timeZone = v.pipe(v.string(), v.check(isTimeZone, 'expected a time zone such as "Australia/Sydney"'));

/** JSON writes a number that is not finite as null. */
const reading = v.nullable(v.number());

const traceFile = v.object({
  id: v.optional(v.string()),
  timeZone: v.optional(timeZone, 'UTC'),
  fixes: v.array(v.strictTuple([epochMs, reading, reading, reading, reading])),
  activities: v.optional(v.array(v.strictTuple([epochMs, activityKind, v.number()])), []),
});

const decimal = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.transform(Number),
  v.finite('expected a number such as -33.8688'),
);

/** GPX times are in UTC, whether or not they say so. */
const gpxTime = v.message(
  v.pipe(
    v.string(),
    v.includes('T'),
    v.transform((time) => parseISO(time, { in: tz('UTC') }).getTime()),
    v.finite(),
  ),
  'expected a time such as 2027-03-02T08:15:00Z',
);

const gpxPoint = v.object({
  lat: v.pipe(decimal, v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(decimal, v.minValue(-180), v.maxValue(180)),
  time: v.optional(gpxTime, ''),
  speed: v.optional(decimal),
});

/** The parser gives an empty element as an empty string. */
function element<Entries extends v.ObjectEntries>(entries: Entries) {
  return v.pipe(
    v.unknown(),
    v.transform((value): unknown => value || {}),
    v.object(entries),
  );
}

const gpxSegment = element({ trkpt: v.optional(v.array(gpxPoint), []) });
const gpxTrack = element({ trkseg: v.optional(v.array(gpxSegment), []) });
const gpxFile = v.object({ gpx: element({ trk: v.optional(v.array(gpxTrack), []) }) });

function check<Value>(schema: v.GenericSchema<unknown, Value>, value: unknown, format: string): Value {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const path = v.getDotPath(issue)?.replace(/\.(\d+)/g, '[$1]') ?? 'the top';
  throw new TraceError(`not ${format}: at ${path}, ${issue.message}`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new TraceError(`neither GPX nor valid JSON: ${(error as Error).message}`);
  }
}

function fromJson(text: string, id: string): Trace {
  const file = check(traceFile, parseJson(text), 'a trace');
  return {
    id: file.id ?? id,
    timeZone: file.timeZone,
    fixes: file.fixes.map(([t, lat, lon, speedMps, accuracyM]) => ({
      t,
      lat: lat ?? NaN,
      lon: lon ?? NaN,
      speedMps,
      accuracyM: accuracyM ?? LOGGER_ACCURACY_M,
    })),
    activities: file.activities.map(([t, kind, confidence]) => ({ t, kind, confidence })),
  };
}

function fromGpx(text: string, id: string): Trace {
  const verdict = XMLValidator.validate(text);
  if (verdict !== true)
    throw new TraceError(`not valid XML: on line ${verdict.err.line}, ${verdict.err.msg}`);
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    removeNSPrefix: true,
    isArray: (name) => name.startsWith('trk'),
  });
  const { gpx } = check(gpxFile, parser.parse(text), 'a timed GPX track');
  const points = gpx.trk.flatMap(({ trkseg }) => trkseg).flatMap(({ trkpt }) => trkpt);
  const fixes = points.map(({ time, lat, lon, speed }) => ({
    t: time,
    lat,
    lon,
    speedMps: speed ?? null,
    accuracyM: LOGGER_ACCURACY_M,
  }));
  return { id, timeZone: 'UTC', fixes, activities: [] };
}

/** Reads a trace or a GPX track, and throws a TraceError if it is neither. It runs in a browser too. */
export function readTrace(fileName: string, content: string): Trace {
  const text = content.trim();
  if (text === '') throw new TraceError('the file is empty');
  if (text.includes('\0')) throw new TraceError('not UTF-8 text: save it as UTF-8 GPX or JSON');
  const id = fileName.replace(/\.\w+$/, '');
  const trace = text.startsWith('<') ? fromGpx(text, id) : fromJson(text, id);
  if (trace.fixes.length === 0) throw new TraceError('it has no fixes or track points');
  return trace;
}
