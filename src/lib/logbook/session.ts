import { Refusal, type Context } from '../app/command';
import type { Draft } from '../storage/draft';
import type { RecordingSession, Session, Source } from './types';

export function createSession({ device, now }: Context, source: Source, startAt: number): RecordingSession {
  const offsetMin = device.clock.utcOffsetMin(startAt);
  return {
    id: device.newId(),
    startAt,
    endAt: null,
    startOffsetMin: offsetMin,
    endOffsetMin: offsetMin,
    source,
    status: 'recording',
    distanceM: 0,
    distanceIncomplete: false,
    durationMin: 0,
    nightMin: 0,
    highwayMin: 0,
    overridden: false,
    supervisorId: null,
    supervisorName: '',
    supervisorLicence: '',
    notes: '',
    lesson: false,
    badWeather: false,
    autoSaved: false,
    unchecked: false,
    doubt: null,
    typedIn: false,
    edited: false,
    outline: '',
    startPlace: null,
    endPlace: null,
    removal: null,
    createdAt: now,
    updatedAt: now,
    reviewedAt: 0,
    userActionAt: 0,
  };
}

/** The user has not yet said that this was their drive. */
export function awaitsReview(session: Session): boolean {
  return session.status === 'pending' || (session.status === 'saved' && session.unchecked);
}

/** A pending or saved session. A screen can outlive the one it shows. */
export async function sessionInLog({ draft }: Context, id: string): Promise<Session> {
  const session = await draft.session(id);
  if (session?.status === 'pending' || session?.status === 'saved') return session;
  if (session?.status === 'recording')
    throw new Refusal('This drive is still going. Review it once you’ve parked.');
  throw new Refusal('That drive is no longer in the logbook.');
}

export async function allSessions(draft: Draft): Promise<Session[]> {
  return [
    ...(await draft.sessions({ status: 'saved' })),
    ...(await draft.sessions({ status: 'pending' })),
    ...(await draft.sessions({ status: 'discarded' })),
  ];
}

/** Safe to dismiss in bulk. The other doubts are about drives that probably did take place. */
export function probablyNotDriven({ doubt }: Session): boolean {
  return doubt === 'bicycle' || doubt === 'regular-trip';
}

/** A recorded drive whose times or minutes were then changed by hand. */
export function wasCorrected({ edited, overridden, typedIn }: Session): boolean {
  return (edited || overridden) && !typedIn;
}
