import { Refusal, type Command, type Context } from '../app/command';
import { allSessions } from './session';
import { getNextTimestamp } from './timestamps';
import type { Session, Supervisor } from './types';

type Credit = Pick<Session, 'supervisorId' | 'supervisorName' | 'supervisorLicence'>;

export function sameName(a: string, b: string): boolean {
  return nameKey(a) === nameKey(b);
}

/** Letter case and the keyboard's choice of apostrophe do not make another person. */
export function nameKey(name: string): string {
  return name.toLowerCase().replaceAll('’', "'");
}

export function creditTo({ id, name, licence }: Supervisor): Credit {
  return { supervisorId: id, supervisorName: name, supervisorLicence: licence };
}

/** The last one named, passing over instructors: the drive after a lesson is seldom another lesson. */
export function likelySupervisor(supervisors: readonly Supervisor[], saved: readonly Session[]): string {
  const isInstructor = ({ id }: Supervisor): boolean =>
    saved.find(({ supervisorId }) => supervisorId === id)?.lesson ?? false;
  return (supervisors.find((supervisor) => !isInstructor(supervisor)) ?? supervisors.at(0))?.name ?? '';
}

/** Puts the named supervisor on a session, and adds them to the list if they are new. */
export async function assignSupervisor(context: Context, session: Session, name: string): Promise<Session> {
  const { draft, device, now } = context;
  // Unchanged, so a supervisor who has since been deleted is not brought back.
  if (sameName(name, session.supervisorName)) return session;
  if (name === '') return { ...session, supervisorId: null, supervisorName: '', supervisorLicence: '' };
  const known = (await draft.supervisors()).find((supervisor) => sameName(supervisor.name, name));
  const supervisor = {
    ...(known ?? { id: device.newId(), name, licence: '', editedAt: 0 }),
    lastUsedAt: now,
  };
  draft.putSupervisor(supervisor);
  return { ...session, ...creditTo(supervisor) };
}

/** Updates the sessions of supervisor `id` and commits. Throws a StorageError if they do not fit on disk. */
async function commitCredit({ draft, now }: Context, id: string, credit: Partial<Credit>): Promise<void> {
  for (const session of await allSessions(draft)) {
    if (session.supervisorId === id) draft.putSession({ ...session, ...credit, updatedAt: now });
  }
  await draft.commitOrFail();
}

/** Corrects past sessions too. */
export function editSupervisor(id: string, edit: Pick<Supervisor, 'name' | 'licence'>): Command {
  return async (context) => {
    const supervisors = await context.draft.supervisors();
    const supervisor = supervisors.find((each) => each.id === id);
    if (!supervisor) throw new Refusal('That supervisor has been deleted.');
    const duplicate = supervisors.find((each) => each.id !== id && sameName(each.name, edit.name));
    if (duplicate) throw new Refusal(`There is already a supervisor called ${duplicate.name}.`, 'name');
    const edited = { ...supervisor, ...edit, editedAt: getNextTimestamp(supervisor.editedAt, context.now) };
    context.draft.putSupervisor(edited);
    await commitCredit(context, id, creditTo(edited));
  };
}

/** Past sessions keep the name and licence number. */
export function deleteSupervisor(id: string): Command {
  return async (context) => {
    context.draft.deleteSupervisor(id);
    await commitCredit(context, id, { supervisorId: null });
  };
}
