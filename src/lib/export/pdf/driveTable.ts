import { counted, METRES_PER_UNIT } from '../../../utils/format';
import { dayFromIso, dayOfDrive } from '../../../utils/localTime';
import { getCapName } from '../../../utils/progressSentences';
import { sumDrivenMinutes, NO_MINUTES, type Minutes } from '../../logbook/minutes';
import type { Requirement } from '../../logbook/requirement';
import type { Adjustment } from '../../logbook/totals';
import type { Session } from '../../logbook/types';
import { gap, row, stack, sum, table, text, within, type Cell, type Content, type Edge } from './blocks';
import { buildColumns, type Entry } from './columns';
import { formatMarks, isPartlyMeasured, listMarks } from './marks';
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

const formatDecimal = (value: number): string => (value === 0 ? '–' : value.toFixed(1));

/**
 * Minutes keep their tenths, so that each column adds up exactly. The counted `day` is negative when the
 * range starts within a capped week and its night minutes displace day minutes from before the range.
 */
function formatMinutes({ total, night, highway }: Minutes): Entry {
  return {
    day: formatDecimal(total - night),
    night: formatDecimal(night),
    total: formatDecimal(total),
    highway: formatDecimal(highway),
  };
}

/** A note of hundreds of short lines would be taller than a page, so those are run together. */
function compact(notes: string): string {
  const lines = notes.split(/[\n\r\u2028\u2029]/).filter((line) => line.trim() !== '');
  return lines.join(lines.length > MOST_NOTE_LINES ? ' / ' : '\n');
}

/** "Counts as 30.0 min: 60.0 min is over the daily cap." */
function describeAdjustment(adjustment: Adjustment, requirement: Requirement): string {
  const { overCap, lessonCreditMin } = adjustment;
  const reasons = [
    overCap.total > 0 && `${formatDecimal(overCap.total)} min is over the ${getCapName(requirement)}`,
    lessonCreditMin > 0 && `${formatDecimal(lessonCreditMin)} min is lesson credit`,
  ];
  return `Counts as ${adjustment.counted.total.toFixed(1)} min: ${reasons.filter(Boolean).join(', and ')}.`;
}

export function buildDriveTable(log: Log): DriveTable {
  const { formats, settings, requirement, totals } = log;
  const marks = listMarks(log);
  const columns = buildColumns(log);
  const widths = columns.map(({ width }) => width);
  const heads = columns.map(({ head, look }) => ({ content: text('label', head), look }));
  const head = within('thead', row(widths, 'heavy', heads, 'th'));
  const formatDistanceCell = (metres: number): string =>
    formatDecimal(metres / METRES_PER_UNIT[settings.units]);

  const cellsOf = (entry: Entry, style: TypeStyle): Cell[] =>
    columns.map(({ field, look }) => ({
      look,
      content:
        field === 'signature' && entry.number
          ? gap(ROOM_TO_SIGN)
          : text(field === 'total' ? 'total' : style, entry[field] ?? ''),
    }));

  function buildSumRow(edge: Edge, title: string, entry: Entry): Block {
    const cells = cellsOf(entry, 'total').slice(TITLE_COLUMNS);
    return within(
      'tbody',
      row(widths, edge, [{ content: text('total', title), span: TITLE_COLUMNS }, ...cells]),
    );
  }

  /** A line of text under a drive. It leaves the boxed columns empty for handwriting. */
  function buildTextRow(content: Content): Block {
    const boxes = columns
      .filter(({ look }) => look === 'boxed')
      .map(({ look }) => ({ content: gap(0), look }));
    const textCell = { content, span: columns.length - 1 - boxes.length };
    return row(widths, 'joined', [{ content: gap(0) }, textCell, ...boxes]);
  }

  const { driven, overCap, lessonCreditMin, broughtForward } = totals;
  const first: Block[] = [];
  const drives = {
    ...formatMinutes(driven),
    distance: formatDistanceCell(sum(log.sessions.map(({ distanceM }) => distanceM))),
  };
  const last = [buildSumRow('heavy', `Total of ${counted(totals.drives, 'drive')}`, drives)];
  if (overCap.total > 0) {
    last.push(buildSumRow('light', `Minus time over the ${getCapName(requirement)}`, formatMinutes(overCap)));
  }
  if (lessonCreditMin > 0) {
    last.push(
      buildSumRow('light', 'Plus lesson credit', formatMinutes({ ...NO_MINUTES, total: lessonCreditMin })),
    );
  }
  if (settings.broughtForward && broughtForward.total > 0) {
    const asOf = formats.date(dayFromIso(settings.broughtForward.asOf));
    first.push(buildSumRow('light', `Brought forward, ${asOf}`, formatMinutes(broughtForward)));
    last.push(buildSumRow('light', 'Plus hours brought forward', formatMinutes(broughtForward)));
  }
  if (last.length > 1) last.push(buildSumRow('heavy', 'Total counted', formatMinutes(totals.counted)));

  return {
    first: stack(first),
    last: stack(last),
    around: (rows) => table(widths, [head, ...rows]),
    drive(session, number) {
      const entry: Entry = {
        ...formatMinutes(sumDrivenMinutes([session])),
        number: String(number),
        date: formats.date(dayOfDrive(session)),
        times: formats.times(session),
        distance: (isPartlyMeasured(session) ? '>' : '') + formatDistanceCell(session.distanceM),
        marks: formatMarks(session, marks),
        supervisor: session.supervisorName,
        licence: session.supervisorLicence,
      };
      const rows = [row(widths, 'light', cellsOf(entry, 'cell'))];
      const adjustment = totals.adjustments.get(session.id);
      if (adjustment) rows.push(buildTextRow(text('total', describeAdjustment(adjustment, requirement))));
      if (session.notes) rows.push(buildTextRow(text('small', compact(session.notes))));
      return within('tbody', stack(rows));
    },
  };
}
