import { groupBy } from '../../utils/groupBy';
import { dayOfDrive, startOfMonth, startOfWeek, type Day } from '../../utils/localTime';
import { sumDrivenMinutes, type Minutes } from './minutes';
import { nameKey } from './supervisors';
import type { Session } from './types';

export interface Period {
  firstDay: Day;
  driven: Minutes;
}

/** The last few weeks, oldest first, ending with this one. */
export function recentWeeks(
  saved: readonly Session[],
  count: number,
  today: Day,
  firstWeekday: number,
): Period[] {
  const weeks = groupBy(saved, (session) => startOfWeek(dayOfDrive(session), firstWeekday));
  return Array.from({ length: count }, (_, index) => {
    const firstDay = startOfWeek(today, firstWeekday) - 7 * (count - 1 - index);
    return { firstDay, driven: sumDrivenMinutes(weeks.get(firstDay) ?? []) };
  });
}

export interface Month extends Period {
  sessions: Session[];
}

/** Pending sessions are listed, but only saved ones are added up. */
export function byMonth(sessions: readonly Session[]): Month[] {
  const months = groupBy(sessions, (session) => startOfMonth(dayOfDrive(session)));
  return [...months].map(([firstDay, inMonth]) => ({
    firstDay,
    sessions: inMonth,
    driven: sumDrivenMinutes(inMonth.filter(({ status }) => status === 'saved')),
  }));
}

export interface SupervisorShare {
  /** Empty for the drives that name nobody. */
  name: string;
  licence: string;
  drives: number;
  driven: Minutes;
}

/** Most hours first. It goes by the name on each session, so deleted supervisors keep their share. */
export function bySupervisor(saved: readonly Session[]): SupervisorShare[] {
  const groups = groupBy(saved, (session) => nameKey(session.supervisorName));
  const shares = [...groups.values()].map((sessions) => ({
    name: sessions[0].supervisorName,
    licence: sessions.find((session) => session.supervisorLicence)?.supervisorLicence ?? '',
    drives: sessions.length,
    driven: sumDrivenMinutes(sessions),
  }));
  return shares.sort((a, b) => b.driven.total - a.driven.total);
}
