import { HOUR, MINUTE, SECOND } from '../../src/constants/time';
import { sunIsDown } from '../../src/lib/conditions/sun';
import { tick } from '../../src/lib/tracking/commands';
import { recordedJourney, scriptedJourney, type Journey, type Whereabouts } from '../drives/journey';
import { homeIn, nextTime } from '../drives/localSky';
import type { Script } from '../drives/scripts';
import { readTrace, TraceError } from '../replay/trace';
import { closeApp } from './actions';
import { runJob, type JobControls } from './job';
import type { Simulator } from './simulator';

/** In real milliseconds. */
const SHORTEST_FRAME = 50;
/** The detector gives the same result for fixes that come up to a minute late. */
const LONGEST_BATCH = 55 * SECOND;
/** Above this speed a browser cannot keep up, so fixes come in bursts, as from a phone that saves power. */
const BURSTS = { aboveSpeed: 5000, longest: 8 * MINUTE };
/** A longer silence in a recording is skipped, not sat through. */
const LONGEST_WAIT = 10 * MINUTE;
const LARGEST_FILE_MB = 20;
const MORNING = '08:30';

const CANCELLED = 'Cancelled, so the GPS has gone quiet. Move the clock on to see the drive end by itself.';
const UNANNOUNCED = 'No notification this time. To see why, open Detection status in the app’s Settings.';

/** Takes what is due off the front of a queue. */
function takeDue<Timed extends { t: number }>(queue: Timed[], until: number): Timed[] {
  const firstLater = queue.findIndex(({ t }) => t > until);
  return queue.splice(0, firstLater < 0 ? queue.length : firstLater);
}

/** Hands fixes over in batches, as a phone does. A slow browser gets larger ones, and so keeps up. */
async function feed({ phone, memory }: Simulator, journey: Journey, job: JobControls): Promise<void> {
  const { startAt, endAt } = journey;
  const fixes = [...journey.fixes];
  const activities = [...journey.activities];
  await phone.wait(Math.max(0, startAt - phone.now));

  let frame = SHORTEST_FRAME;
  while (phone.now < endAt && !job.signal.aborted) {
    const began = Date.now();
    const { speed } = memory.getState();
    const step = Math.min(speed > BURSTS.aboveSpeed ? BURSTS.longest : LONGEST_BATCH, frame * speed);
    const frameOver = new Promise((resolve) => setTimeout(resolve, step / speed));

    const from = Math.max(phone.now, (fixes.at(0)?.t ?? endAt) - LONGEST_WAIT);
    const until = Math.min(endAt, from + step);
    await phone.feed([], takeDue(activities, until));
    const batch = takeDue(fixes, until);
    if (batch.length > 0) {
      await phone.deliver(batch);
      memory.setState({ lastFix: batch.at(-1) });
    }
    await phone.wait(until - phone.now);

    job.onProgress((until - startAt) / (endAt - startAt));
    frame = Math.max(SHORTEST_FRAME, Date.now() - began);
    await frameOver;
  }
}

function play(simulator: Simulator, journey: Journey): Promise<void> {
  const { phone, memory } = simulator;
  return runJob(simulator, { kind: 'drive', title: journey.name, journey }, async (job) => {
    const shownBefore = phone.shown.length;
    memory.setState(({ drivesPlayed }) => ({ drivesPlayed: drivesPlayed + 1 }));
    if (memory.getState().closeAppFirst) await closeApp(simulator);
    await feed(simulator, journey, job);
    if (phone.onScreen) await phone.send(tick());
    if (job.signal.aborted) return CANCELLED;
    if (phone.shown.length === shownBefore) return UNANNOUNCED;
  });
}

function whereaboutsOf({ phone, zone, memory }: Simulator): Whereabouts {
  return { now: phone.now, zone, lastFix: memory.getState().lastFix };
}

/** The very first drive waits for daylight, unless the clock was moved or Start Drive pressed. */
function readyAt({ phone, zone, memory }: Simulator): number {
  const untouched = !memory.getState().lastFix && !phone.app?.published.getState().snapshot?.tracking.live;
  const dark = [phone.now, phone.now + HOUR].some((at) => sunIsDown(at, homeIn(zone)));
  return untouched && dark ? nextTime(MORNING, phone.now, zone) : phone.now;
}

export function playScript(simulator: Simulator, script: Script): Promise<void> {
  const whereabouts = { ...whereaboutsOf(simulator), now: readyAt(simulator) };
  return play(simulator, scriptedJourney(script, whereabouts, simulator.memory.getState().drivesPlayed));
}

export async function playFile(simulator: Simulator, file: File): Promise<void> {
  try {
    if (file.size > LARGEST_FILE_MB * 1e6) throw new TraceError(`it is over ${LARGEST_FILE_MB} MB`);
    const trace = readTrace(file.name, await file.text());
    await play(simulator, recordedJourney(trace, whereaboutsOf(simulator)));
  } catch (error) {
    const text = `Couldn’t play ${file.name}: ${(error as Error).message}`;
    simulator.status.setState({ outcome: { kind: 'drive', text, failed: true } });
  }
}
