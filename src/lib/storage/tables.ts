import type { StoredSession, Supervisor, Tombstone } from '../logbook/types';
import { defineTable } from './table';

export const sessionTable = defineTable<StoredSession>('sessions', {
  id: 'plain',
  startAt: 'integer',
  endAt: 'integer',
  startOffsetMin: 'integer',
  endOffsetMin: 'integer',
  source: 'plain',
  status: 'plain',
  distanceM: 'integer',
  distanceIncomplete: 'boolean',
  durationMin: 'plain',
  nightMin: 'plain',
  highwayMin: 'plain',
  overridden: 'boolean',
  supervisorId: 'plain',
  supervisorName: 'plain',
  supervisorLicence: 'plain',
  notes: 'plain',
  lesson: 'boolean',
  badWeather: 'boolean',
  autoSaved: 'boolean',
  unchecked: 'boolean',
  doubt: 'plain',
  typedIn: 'boolean',
  edited: 'boolean',
  outline: 'plain',
  startPlace: 'json',
  endPlace: 'json',
  removal: 'json',
  createdAt: 'integer',
  updatedAt: 'integer',
  reviewedAt: 'integer',
  userActionAt: 'integer',
});

export const supervisorTable = defineTable<Supervisor>('supervisors', {
  id: 'plain',
  name: 'plain',
  licence: 'plain',
  lastUsedAt: 'integer',
  editedAt: 'integer',
});

export const tombstoneTable = defineTable<Tombstone>('tombstones', {
  id: 'plain',
  userActionAt: 'integer',
  reason: 'plain',
});
