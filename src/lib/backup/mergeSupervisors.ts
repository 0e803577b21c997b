import { creditTo, nameKey } from '../logbook/supervisors';
import type { Session, Supervisor } from '../logbook/types';
import { byId } from './holdings';

export interface MergedSupervisors {
  supervisors: Supervisor[];
  /** Gives a drive of either side its supervisor's name and licence number as they now stand. */
  credit(session: Session): Session;
}

/** One with the same id or name is the same person, and keeps the name that they have on the phone. */
export function mergeSupervisors(
  held: readonly Supervisor[],
  offered: readonly Supervisor[],
): MergedSupervisors {
  const merged = byId(held);
  const idByName = new Map(held.map(({ id, name }) => [nameKey(name), id]));
  const idOnPhone = new Map<string, string>();

  for (const theirs of offered) {
    const ours = merged.get(theirs.id) ?? merged.get(idByName.get(nameKey(theirs.name)) ?? '') ?? theirs;
    const lastUsedAt = Math.max(ours.lastUsedAt, theirs.lastUsedAt);
    merged.set(ours.id, { ...ours, licence: ours.licence || theirs.licence, lastUsedAt });
    idByName.set(nameKey(ours.name), ours.id);
    idOnPhone.set(theirs.id, ours.id);
  }

  function credit(session: Session): Session {
    const { supervisorId: id, supervisorName, supervisorLicence } = session;
    if (id === null) return session;
    const supervisor = merged.get(idOnPhone.get(id) ?? id);
    if (!supervisor) return { ...session, supervisorId: null };
    const upToDate =
      supervisor.id === id && supervisor.name === supervisorName && supervisor.licence === supervisorLicence;
    return upToDate ? session : { ...session, ...creditTo(supervisor) };
  }

  return { supervisors: [...merged.values()], credit };
}
