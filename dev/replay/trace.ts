import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';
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
const epochMs = z.number().min(Date.UTC(1980, 0), NOT_MILLISECONDS).max(Date.UTC(2200, 0), NOT_MILLISECONDS);
const activityKind = z.enum(['automotive', 'cycling', 'walking', 'running', 'stationary', 'unknown']);

const traceFile = z.object({
  id: z.string().optional(),
  timeZone: z.string().refine(isTimeZone, 'expected a time zone such as "Australia/Sydney"').default('UTC'),
  fixes: z.array(z.tuple([epochMs, z.number(), z.number(), z.number().nullable(), z.number().nullable()])),
  activities: z.array(z.tuple([epochMs, activityKind, z.number()])).default([]),
});

const decimal = z.string().min(1).transform(Number).pipe(z.number('expected a number such as -33.8688'));

const gpxPoint = z.object({
  lat: decimal.pipe(z.number().min(-90).max(90)),
  lon: decimal.pipe(z.number().min(-180).max(180)),
  time: z.iso.datetime({ offset: true, local: true, error: 'expected a time such as 2027-03-02T08:15:00Z' }),
  speed: decimal.optional(),
});

/** The parser gives an empty element as an empty string. */
function element<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess((value) => (value === '' ? {} : value), z.object(shape));
}

const gpxSegment = element({ trkpt: z.array(gpxPoint).default([]) });
const gpxTrack = element({ trkseg: z.array(gpxSegment).default([]) });
const gpxFile = z.object({ gpx: element({ trk: z.array(gpxTrack).default([]) }) });

function check<Value>(schema: z.ZodType<Value>, value: unknown, format: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new TraceError(`not ${format}: at ${z.core.toDotPath(path) || 'the top'}, ${message}`);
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
      lat,
      lon,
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
    // GPX times are in UTC, whether or not they say so.
    t: parseISO(time, { in: tz('UTC') }).getTime(),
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
