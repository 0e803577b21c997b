import { newestFirst } from '../storage/draft';
import type { Session } from './types';

export type SessionFilter = 'all' | 'pending' | 'night' | 'highway';

export function filterSessions(filter: SessionFilter, saved: Session[], pending: Session[]): Session[] {
  if (filter === 'pending') return pending;
  const all = [...pending, ...saved].sort(newestFirst);
  return filter === 'all' ? all : all.filter((session) => session[`${filter}Min`] > 0);
}
