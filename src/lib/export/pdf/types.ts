import type { DateFormats } from '../../../utils/format';
import type { Day } from '../../../utils/localTime';
import type { Paper } from '../../device/files';
import type { Extract } from '../extract';

export interface Log extends Extract {
  paper: Paper;
  formats: DateFormats;
  today: Day;
}

/** HTML that stays together on one page, with the most points of height that it can take. */
export interface Block {
  html: string;
  height: number;
}
