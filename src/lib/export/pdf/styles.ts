import type { Paper } from '../../device/files';

// Every length is in points. Heights are worked out from these figures, so the style sheet has no others.

const MARGIN = 36;
export const CELL_PADDING = 3;
export const RULE = 0.75;

/** Left unused at the foot of each page, since WebViews round lengths differently. */
const SLACK = 8;

/** Scales a wider fallback font to Helvetica's digit width, which the column widths assume. */
const FONT_SIZE_ADJUST = 'font-size-adjust: ch-width 0.556';

/** Line heights are whole pixels, which no WebView rounds. Android enlarges type below 6 points. */
export const TYPE = {
  title: { size: 20, line: 24, css: 'font-weight: bold; letter-spacing: -0.3pt' },
  figure: { size: 15, line: 19.5, css: 'font-weight: bold' },
  heading: { size: 10.5, line: 15, css: 'font-weight: bold' },
  body: { size: 9, line: 12.75, css: '' },
  cell: { size: 8, line: 10.5, css: FONT_SIZE_ADJUST },
  total: { size: 8, line: 10.5, css: `${FONT_SIZE_ADJUST}; font-weight: bold` },
  small: { size: 7.5, line: 9.75, css: 'color: #444' },
  label: { size: 7, line: 9, css: `${FONT_SIZE_ADJUST}; font-weight: bold; color: #444` },
};

export type TypeStyle = keyof typeof TYPE;

export function contentSize({ width, height }: Paper): Paper {
  return { width: width - 2 * MARGIN, height: height - 2 * MARGIN - SLACK };
}

/**
 * The margins are padding, because iOS ignores those of `@page`. Each page is as wide as the paper, because
 * iOS scales content to fit. Nothing has a fixed height, so a page that outgrows its estimate runs on.
 */
export function styleSheet(paper: Paper): string {
  const type = Object.entries(TYPE).map(
    ([name, { size, line, css }]) => `.${name} { font-size: ${size}pt; line-height: ${line}pt; ${css} }`,
  );
  return `
@page { size: ${paper.width}pt ${paper.height}pt; margin: 0 }
* { margin: 0; box-sizing: border-box }
html { -webkit-text-size-adjust: none; color: #000; background: #fff }
body { font-family: Helvetica, Arial, Roboto, sans-serif; font-variant-numeric: tabular-nums }
section { width: ${paper.width}pt; padding: ${MARGIN}pt ${MARGIN}pt 0 }
section + section { page-break-before: always }
table { width: 100%; table-layout: fixed; border-spacing: 0 }
tbody { page-break-inside: avoid }
td, th { padding: ${CELL_PADDING}pt; text-align: left; vertical-align: top }
td:first-child, th:first-child { padding-left: 0 }
td:last-child, th:last-child { padding-right: 0 }
p { white-space: pre-line; overflow-wrap: break-word; unicode-bidi: plaintext }
.right { text-align: right }
.centre { text-align: center }
.light > * { border-top: ${RULE}pt solid #ccc }
.heavy > * { border-top: ${RULE}pt solid #000 }
.joined > * { padding-top: 0 }
.boxed { border-left: ${RULE}pt solid #ccc }
${type.join('\n')}`;
}
