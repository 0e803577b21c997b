import { BLANK_RECORDS, type Changes, type Records, type Repository } from './repository';

/** What outlives a draft, for as long as the process does. */
export interface Store {
  repository: Repository;
  records: Records;
  unwritten: Changes | null;
}

export function storeOver(repository: Repository): Store {
  return { repository, records: { ...BLANK_RECORDS, ...repository.recordsAtOpen }, unwritten: null };
}
