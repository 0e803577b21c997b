import { inBatches, type OnProgress } from '../../../utils/inBatches';
import { flow, gap, grid, text, type Cell, type Content } from './blocks';
import { closing } from './closing';
import { buildDriveTable } from './driveTable';
import { formatLegend } from './marks';
import { buildFirstPageHeader, runningHead, TITLE } from './opening';
import { paginate } from './pages';
import { contentSize, styleSheet } from './styles';
import type { Log } from './types';

function createFooterBuilder(log: Log): (page: number, pages: number) => Content {
  const key = text('small', formatLegend(log));
  const origin: Cell = { content: text('small', `Made with Roadtally on ${log.formats.date(log.today)}`) };
  return (page, pages) => {
    const number: Cell = { content: text('small', `Page ${page} of ${pages}`), look: 'right' };
    return flow(gap(6), key, gap(3), grid([1, 1], [['light', [origin, number]]]));
  };
}

/** The whole log as HTML to print. It loads nothing and holds no place. */
export async function renderLogHtml(log: Log, onProgress?: OnProgress): Promise<string> {
  const { width, height } = contentSize(log.paper);
  const table = buildDriveTable(log);
  const drives = await inBatches(
    [...log.sessions.entries()],
    (batch) => batch.map(([index, session]) => table.drive(session, index + 1)),
    onProgress,
  );
  const parts = {
    opening: buildFirstPageHeader(log)(width),
    runningHead: runningHead(log)(width),
    rows: [table.first, ...drives, table.last],
    tableOf: table.around,
    closing: closing(log).map((content) => content(width)),
  };

  const footer = createFooterBuilder(log);
  const room = height - footer(1, 1)(width).height;
  const pages = paginate(parts, room).map(
    ({ html }, index, { length }) =>
      `<section><div style="min-height:${room}pt">${html}</div>${footer(index + 1, length)(width).html}</section>`,
  );
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${TITLE}</title><style>${styleSheet(log.paper)}</style></head>
<body>${pages.join('\n')}</body>
</html>`;
}
