import { sum, type Cell } from './blocks';
import { contentSize } from './styles';
import type { Log } from './types';

/** One line of the table, as it is printed. */
export interface Entry {
  number?: string;
  date?: string;
  times?: string;
  day: string;
  night: string;
  total: string;
  highway: string;
  distance?: string;
  marks?: string;
  supervisor?: string;
  licence?: string;
  signature?: never;
}

export interface Column extends Pick<Cell, 'look'> {
  field: keyof Entry;
  head: string;
  width: number;
}

const roomFor = (digits: string): number => 8 + 4.4 * Math.max(3, digits.length);

/** What the region wants from the supervisor for each drive. */
function regionColumns({ requirement }: Log): Column[] {
  const asked: Record<string, Column> = {
    'supervisor licence number': { field: 'licence', head: 'Licence\nnumber', width: 54, look: 'boxed' },
    'supervisor initials per drive': { field: 'signature', head: 'Initials', width: 44, look: 'boxed' },
    'signature per drive': { field: 'signature', head: 'Signature', width: 68, look: 'boxed' },
  };
  return Object.keys(asked)
    .filter((need) => requirement.preset?.entryNeeds?.includes(need))
    .map((need) => asked[need]);
}

export function buildColumns(log: Log): Column[] {
  const extra = regionColumns(log);
  const tight = extra.length > 0;
  const { drives, driven, broughtForward, counted } = log.totals;
  const minutesWidth = roomFor(Math.max(100, driven.total + broughtForward.total, counted.total).toFixed(1));
  const figures: Column[] = [
    { field: 'number', head: 'No.', width: roomFor(String(drives)) },
    { field: 'date', head: 'Date', width: 60 },
    // Where room is short, the two times go one above the other.
    { field: 'times', head: 'Start and end', width: tight ? 52 : 93 },
    { field: 'day', head: 'Day\nmin', width: minutesWidth, look: 'right' },
    { field: 'night', head: 'Night\nmin', width: minutesWidth, look: 'right' },
    { field: 'total', head: 'Total\nmin', width: minutesWidth, look: 'right' },
    { field: 'highway', head: 'Highway\nest. min', width: 39, look: 'right' },
    { field: 'distance', head: `Distance\n${log.settings.units}`, width: 38, look: 'right' },
    { field: 'marks', head: 'Mark', width: tight ? 27 : 45, look: 'centre' },
  ];
  const width = contentSize(log.paper).width - sum([...figures, ...extra].map((column) => column.width));
  return [...figures, { field: 'supervisor', head: 'Supervisor', width }, ...extra];
}
