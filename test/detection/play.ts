import { MINUTE } from '../../src/constants/time';
import type { TrackPoint } from '../../src/lib/conditions/geo';
import { detect, IDLE_DETECTOR, type DetectorState } from '../../src/lib/detection/detector';
import type { ActivityKind, DetectorEvent, DetectorInput, Fix } from '../../src/lib/detection/types';
import { START } from './road';

export const at = (minutes: number): number => START + minutes * MINUTE;
export const minutesOf = (t: number): number => (t - START) / MINUTE;

export const deliveries = (fixes: readonly Fix[]): DetectorInput[] =>
  fixes.map((fix) => ({ kind: 'fixes', now: fix.t, fixes: [fix] }));

export const press = (kind: 'start' | 'stop', minutes: number): DetectorInput => ({ kind, now: at(minutes) });
export const tick = (now: number): DetectorInput => ({ kind: 'tick', now });

export const report = (kind: ActivityKind, minutes: number): DetectorInput => ({
  kind: 'activity',
  now: at(minutes),
  activity: { t: at(minutes), kind, confidence: 90 },
});

/** Gives inputs to the detector in the order listed. Uptime follows the clock unless an input has its own. */
export function feed(
  inputs: readonly (DetectorInput & { uptime?: number })[],
  from: DetectorState = IDLE_DETECTOR,
) {
  const events: DetectorEvent[] = [];
  let state = from;
  for (const input of inputs) {
    const result = detect(state, input, { uptime: input.uptime ?? input.now, bootId: null });
    state = result.state;
    events.push(...result.events);
  }
  const points: TrackPoint[] = events.flatMap((event) => (event.kind === 'points' ? event.points : []));
  /** Each drive kept, to the nearest minute. */
  const drives: { from: number; to: number; doubt?: string }[] = [];
  for (const event of events) {
    if (event.kind === 'resumed') drives.pop();
    if (event.kind !== 'ended') continue;
    const [from, to] = [event.startAt, event.endAt].map((t) => Math.round(minutesOf(t)));
    drives.push({ from, to, doubt: event.doubt ?? undefined });
  }
  return { state, events, points, drives };
}

/** Delivers each fix on time, among any other inputs, and then lets 45 minutes pass. */
export function play(fixes: readonly Fix[], ...others: DetectorInput[]) {
  const inputs = [...deliveries(fixes), ...others].sort((a, b) => a.now - b.now);
  return feed([...inputs, tick(inputs[inputs.length - 1].now + 45 * MINUTE)]);
}
