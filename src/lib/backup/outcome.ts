import type { Logbook } from '../logbook/types';
import { byId, logbookOf } from './holdings';
import type { Plan } from './plan';
import type { Holdings } from './types';

/** A plan in the figures that the user is shown. */
export interface Outcome extends Pick<Plan, 'kinship'> {
  changesAnything: boolean;
  added: number;
  updated: number;
  /** On the phone, but removed in the backup. */
  removed: number;
  /** Of those added or updated, the ones that will wait for review because their minutes are taken. */
  overlapping: number;
  before: Logbook;
  after: Logbook;
}

function allButDrives({ settings, requirementSet, supervisors, rejectedTrips }: Holdings): string {
  return JSON.stringify([settings, requirementSet, supervisors, rejectedTrips]);
}

export function outcomeOf({ kinship, before, after, taken }: Plan): Outcome {
  const [was, willBe] = [before, after].map(({ sessions }) =>
    sessions.filter(({ status }) => status !== 'discarded'),
  );
  const held = byId(was);
  const arriving = willBe.filter(({ id }) => taken.has(id));
  const updated = arriving.filter(({ id }) => held.has(id)).length;
  return {
    kinship,
    changesAnything: taken.size > 0 || allButDrives(before) !== allButDrives(after),
    added: arriving.length - updated,
    updated,
    removed: was.filter(({ id }) => taken.has(id)).length - updated,
    overlapping: arriving.filter(({ doubt }) => doubt === 'overlap').length,
    before: logbookOf(before),
    after: logbookOf(after),
  };
}
