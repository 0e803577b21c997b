import { counted, formatDuration } from '../../../utils/format';
import { buildReckoning } from '../../../utils/progressSentences';
import { bySupervisor } from '../../logbook/breakdowns';
import { toTenth, type Minutes } from '../../logbook/minutes';
import { flow, gap, grid, text, type Cell, type Content, type Edge } from './blocks';
import type { TypeStyle } from './styles';
import type { Log } from './types';

const ROOM_TO_SIGN = 33;
const LINES_KEPT_TOGETHER = 8;

function section(title: string, content: Content): Content {
  return flow(gap(18), text('heading', title), gap(3), content);
}

/** Two columns of words, and then figures. */
function line(edge: Edge, style: TypeStyle, words: string[]): [Edge, Cell[]] {
  return [
    edge,
    words.map((each, index) => ({ content: text(style, each), look: index > 1 ? 'right' : undefined })),
  ];
}

function durations({ total, night }: Minutes): string[] {
  return [toTenth(total - night), night, total].map(formatDuration);
}

/** Only a long list can run over the page. */
function supervisorTotals({ sessions, totals }: Log): Content[] {
  const shares = bySupervisor(sessions);
  const licenceHead = shares.some(({ licence }) => licence) ? 'Licence number' : '';
  const lines = [
    line('heavy', 'label', ['Supervisor', licenceHead, 'Drives', 'Day', 'Night', 'Total']),
    ...shares.map(({ name, licence, drives, driven }) =>
      line('light', 'cell', [name || 'Not named', licence, String(drives), ...durations(driven)]),
    ),
    line('heavy', 'total', ['Total driven', '', String(totals.drives), ...durations(totals.driven)]),
  ].map((each) => grid([8, 5, 2, 3, 3, 3], [each]));
  return [
    section('Totals by supervisor', flow(...lines.slice(0, LINES_KEPT_TOGETHER))),
    ...lines.slice(LINES_KEPT_TOGETHER),
  ];
}

function buildTotalsBreakdown(log: Log): Content {
  const steps = buildReckoning(log.totals, log, log.formats);
  const lines = steps.map(({ title, detail = '', value }, index) =>
    index < steps.length - 1
      ? line(index === 0 ? 'heavy' : 'light', 'cell', [title, detail, value])
      : line('heavy', 'total', [title, detail, value]),
  );
  return steps.length > 0 ? section('Hours counted', grid([8, 12, 4], lines)) : flow();
}

function signatureLine(signer: string): Content {
  const blank = (label: string): Cell => ({ content: grid([1], [line('heavy', 'small', [label])]) });
  const space = { content: gap(0) };
  const cells = [blank(`Signature of ${signer}`), space, blank('Name'), space, blank('Date')];
  return flow(gap(ROOM_TO_SIGN), grid([20, 1, 16, 1, 9], [['joined', cells]]));
}

/** It repeats the sum, so that the signature vouches for a figure on its own page. */
function declaration({ totals }: Log): Content {
  const sum = `${counted(totals.drives, 'supervised drive')}, ${formatDuration(totals.driven.total)} in all`;
  const earlierMin = totals.broughtForward.total;
  const earlier = earlierMin > 0 ? `, as is the figure of ${formatDuration(earlierMin)} brought forward` : '';
  const words = `I declare that this log of ${sum}, is true and correct to the best of my knowledge${earlier}.`;
  return section(
    'Declaration',
    flow(text('body', words), signatureLine('parent or supervisor'), signatureLine('learner')),
  );
}

/** What follows the drives, in the pieces that a page may break between. */
export function closing(log: Log): Content[] {
  return [...supervisorTotals(log), flow(buildTotalsBreakdown(log), declaration(log))];
}
