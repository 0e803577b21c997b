import type { Logbook } from '../logbook/types';
import { byId, logbookOf } from './holdings';
import type { Plan } from './plan';

/** A plan in the figures that the user is shown. */
export interface Outcome extends Pick<Plan, 'kinship'> {
  changesAnything: boolean;
  added: number;
  updated: number;
  /** They go to Recently removed. */
  removed: number;
  /** Of those added or updated, the ones that will wait for review because their minutes are taken. */
  overlapping: number;
  before: Logbook;
  after: Logbook;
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
    changesAnything: taken.size > 0 || kinship !== 'same',
    added: arriving.length - updated,
    updated,
    removed: taken.size - arriving.length,
    overlapping: arriving.filter(({ doubt }) => doubt === 'overlap').length,
    before: logbookOf(before),
    after: logbookOf(after),
  };
}
