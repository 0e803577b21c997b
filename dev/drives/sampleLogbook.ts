import { MINUTE } from '../../src/constants/time';
import type { Command, Send } from '../../src/lib/app/command';
import { findClash } from '../../src/lib/logbook/overlap';
import { finishRecording } from '../../src/lib/logbook/recording';
import { saveSession } from '../../src/lib/logbook/saving';
import { createSession } from '../../src/lib/logbook/session';
import { autoSaveEndedBy } from '../../src/lib/logbook/upkeep';
import { dayOf } from '../../src/utils/localTime';
import { homeIn, instantOn, nextSunset } from './localSky';
import { seededRandom, type Random } from './random';
import { highwayRoute, townRoute } from './sampleRoutes';
import { travel } from './travel';

export interface SampleOptions {
  count: number;
  seed: number;
  /** Told the share that is written, from 0 to 1. */
  onProgress?(progress: number): void;
  signal?: AbortSignal;
}

const DAYTIME_OUTINGS = ['14:50', '11:00', '08:15'];
const DRIVES_PER_COMMIT = 20;
/** Counted back from the newest drive. */
const NEVER_REVIEWED = [2, 7, 11];
const SUPERVISORS = ['Mum', 'Mum', 'Dad'];
const NOTES = [
  'Reverse parking, third time lucky.',
  'Roundabouts. Signal earlier on the way out.',
  'Hill starts, no stalls.',
  'Lane changes and blind spots.',
  'Heavy traffic. Kept a good gap.',
];

/** Start times, newest first: four or so a week up to yesterday, and more if the count would not fit a year. */
function planStarts(count: number, random: Random): Command<number[]> {
  return async ({ device, now }) => {
    const zone = device.clock.utcOffsetMin;
    const keenness = Math.max(0.15, count / 365 / (DAYTIME_OUTINGS.length + 1));
    const starts: number[] = [];
    for (let day = dayOf(now, zone(now)) - 1; starts.length < count; day--) {
      const daytime = DAYTIME_OUTINGS.map((time) => instantOn(day, time, zone));
      const afterDark = nextSunset(daytime[0], homeIn(zone)) + 40 * MINUTE;
      const taken = [afterDark, ...daytime].filter(() => random.chance(keenness));
      starts.push(...taken.map((at) => at + Math.round(random.between(0, 40)) * MINUTE));
    }
    return starts.slice(0, count);
  };
}

function recordDrive(at: number, reviewed: boolean, random: Random): Command {
  return async ({ draft, device, uptime }) => {
    const route = random.chance(0.2) ? highwayRoute(random) : townRoute(random);
    const from = homeIn(device.clock.utcOffsetMin);
    const track = travel(route, { from, at, heading: random.between(0, 360) }, random);
    const span = { startAt: at, endAt: track[track.length - 1].t };
    const then = { draft, device, uptime, now: span.endAt };
    const session = createSession(then, 'auto', at);
    if (await findClash(draft, { ...session, ...span })) return;

    draft.putSession(session);
    draft.addPoints(session.id, track);
    await finishRecording(then, session.id, span, null);
    if (!reviewed) return autoSaveEndedBy(then, span.endAt);
    const notes = random.chance(0.25) ? random.pick(NOTES) : '';
    await saveSession(session.id, { supervisor: random.pick(SUPERVISORS), notes })(then);
  };
}

/** Adds past drives, with their tracks, to an app that is set up. One that would overlap a saved drive is left out. */
export async function addSampleDrives(
  send: Send,
  { count, seed, onProgress, signal }: SampleOptions,
): Promise<void> {
  const starts = await send(planStarts(count, seededRandom(seed)));
  const drives = starts
    .map((at, age) => recordDrive(at, !NEVER_REVIEWED.includes(age), seededRandom(seed + age + 1)))
    .reverse();

  for (let done = 0; done < count && !signal?.aborted; done += DRIVES_PER_COMMIT) {
    onProgress?.(done / count);
    await send(async (context) => {
      for (const record of drives.slice(done, done + DRIVES_PER_COMMIT)) await record(context);
      await context.draft.commitOrFail();
    });
  }
}
