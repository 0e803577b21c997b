import { dayOfDrive, type DayRange } from '../../utils/localTime';
import { requirementOf, type Requirement } from '../logbook/requirement';
import { computeTotals, type Totals } from '../logbook/totals';
import type { Logbook, Session, Setup, Supervisor } from '../logbook/types';

/** The part of the logbook that goes out. */
export interface Extract extends Setup {
  requirement: Requirement;
  /** Oldest first, and never empty. */
  sessions: Session[];
  /** The range that was asked for, or else from the first drive to the last. */
  days: DayRange;
  totals: Totals;
  /** Whether the logbook has hours outside these days. */
  partial: boolean;
}

export function sessionsIn(range: DayRange | undefined, sessions: readonly Session[]): Session[] {
  const { from, to } = range ?? { from: -Infinity, to: Infinity };
  return sessions.filter((session) => from <= dayOfDrive(session) && dayOfDrive(session) <= to);
}

/** Without a range, it takes all dates. Null if there is no saved drive to take. */
export function extractOf(logbook: Logbook, range?: DayRange): Extract | null {
  const { saved, ...setup } = logbook;
  const sessions = sessionsIn(range, saved).reverse();
  if (sessions.length === 0) return null;
  const totals = computeTotals(logbook, range);
  const earlierMin = setup.settings.broughtForward?.totalMin ?? 0;
  return {
    ...setup,
    requirement: requirementOf(setup),
    sessions,
    days: range ?? { from: dayOfDrive(sessions[0]), to: dayOfDrive(sessions[sessions.length - 1]) },
    totals,
    partial: sessions.length < saved.length || totals.broughtForward.total < earlierMin,
  };
}

/** An unchecked drive has no supervisor either, but gets one when it is confirmed. */
export function lacksSupervisor({ supervisorName, unchecked }: Session): boolean {
  return supervisorName === '' && !unchecked;
}

/** Who supervised these drives and has given no licence number, where the region's log needs one. */
export function lackingLicence(
  supervisors: readonly Supervisor[],
  sessions: readonly Session[],
  { preset }: Requirement,
): Supervisor[] {
  if (!preset?.entryNeeds?.includes('supervisor licence number')) return [];
  return supervisors.filter(
    ({ id, licence }) => !licence && sessions.some(({ supervisorId }) => supervisorId === id),
  );
}
