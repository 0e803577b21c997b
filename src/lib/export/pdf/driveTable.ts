import { counted, METRES_PER_UNIT } from '../../../utils/format';
import { dayFromIso, dayOfDrive } from '../../../utils/localTime';
import { byCategory, minutesDriven, type Minutes } from '../../logbook/minutes';
import type { Session } from '../../logbook/types';
import { gap, row, stack, sum, table, text, within, type Cell, type Edge } from './blocks';
import { columnsOf, type Entry } from './columns';
import { isPartlyMeasured, marksOf } from './marks';
import type { TypeStyle } from './styles';
import type { Block, Log } from './types';

const ROOM_TO_SIGN = 18;
const MOST_NOTE_LINES = 20;
/** The number, the date and the times, which a row of sums uses for its title. */
const TITLE_COLUMNS = 3;

export interface DriveTable {
  /** The hours brought forward, if there are any. */
  first: Block;
  drive(session: Session, number: number): Block;
  /** The sums. */
  last: Block;
  /** Puts one page's rows under the column heads. */
  around(rows: Block[]): Block;
}

const figure = (value: number): string => (value > 0 ? value.toFixed(1) : '–');

/** Minutes keep their tenths, so that each column adds up exactly. */
function entryOf({ total, night, highway }: Minutes): Entry {
  return {
    day: figure(total - night),
    night: figure(night),
    total: figure(total),
    highway: figure(highway),
  };
}

/** A note of hundreds of short lines would be taller than a page, so those are run together. */
function compact(notes: string): string {
  const lines = notes.split(/[\n\r\u2028\u2029]/).filter((line) => line.trim() !== '');
  return lines.join(lines.length > MOST_NOTE_LINES ? ' / ' : '\n');
}

export function driveTable(log: Log): DriveTable {
  const { formats, settings, requirement, totals } = log;
  const columns = columnsOf(log);
  const widths = columns.map(({ width }) => width);
  const heads = columns.map(({ head, look }) => ({ content: text('label', head), look }));
  const head = within('thead', row(widths, 'heavy', heads, 'th'));
  const distance = (metres: number): string => figure(metres / METRES_PER_UNIT[settings.units]);

  const cellsOf = (entry: Entry, style: TypeStyle): Cell[] =>
    columns.map(({ field, look }) => ({
      look,
      content:
        field === 'signature' && entry.number
          ? gap(ROOM_TO_SIGN)
          : text(field === 'total' ? 'total' : style, entry[field] ?? ''),
    }));

  function sums(edge: Edge, title: string, entry: Entry): Block {
    const cells = cellsOf(entry, 'total').slice(TITLE_COLUMNS);
    return within(
      'tbody',
      row(widths, edge, [{ content: text('total', title), span: TITLE_COLUMNS }, ...cells]),
    );
  }

  /** It stops short of the boxes, which are to be written in. */
  function noteRow(notes: string): Block {
    const boxes = columns
      .filter(({ look }) => look === 'boxed')
      .map(({ look }) => ({ content: gap(0), look }));
    const note = { content: text('small', compact(notes)), span: columns.length - 1 - boxes.length };
    return row(widths, 'joined', [{ content: gap(0) }, note, ...boxes]);
  }

  const { driven, broughtForward } = totals;
  const first: Block[] = [];
  const drives = {
    ...entryOf(driven),
    distance: distance(sum(log.sessions.map(({ distanceM }) => distanceM))),
  };
  const last = [sums('heavy', `Total of ${counted(totals.drives, 'drive')}`, drives)];
  if (settings.broughtForward && broughtForward.total > 0) {
    const asOf = formats.date(dayFromIso(settings.broughtForward.asOf));
    const together = byCategory((category) => driven[category] + broughtForward[category]);
    first.push(sums('light', `Brought forward, ${asOf}`, entryOf(broughtForward)));
    last.push(sums('light', 'With hours brought forward', entryOf(together)));
  }

  return {
    first: stack(first),
    last: stack(last),
    around: (rows) => table(widths, [head, ...rows]),
    drive(session, number) {
      const entry: Entry = {
        ...entryOf(minutesDriven([session])),
        number: String(number),
        date: formats.date(dayOfDrive(session)),
        times: formats.times(session),
        distance: (isPartlyMeasured(session) ? '>' : '') + distance(session.distanceM),
        marks: marksOf(session, requirement),
        supervisor: session.supervisorName,
        licence: session.supervisorLicence,
      };
      const rows = [row(widths, 'light', cellsOf(entry, 'cell'))];
      if (session.notes) rows.push(noteRow(session.notes));
      return within('tbody', stack(rows));
    },
  };
}
