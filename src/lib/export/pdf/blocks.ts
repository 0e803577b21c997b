import escapeHtml from 'escape-html';
import { CELL_PADDING, RULE, TYPE, type TypeStyle } from './styles';
import { linesNeeded } from './textRoom';
import type { Block } from './types';

/** Content that is laid out once its width is known. */
export type Content = (width: number) => Block;

export interface Cell {
  content: Content;
  /** How many columns it takes. */
  span?: number;
  /** `boxed` sets off a cell that is written in by hand. */
  look?: 'right' | 'centre' | 'boxed';
}

/** The line above a row. A `joined` row has none, and sits close under the last. */
export type Edge = 'light' | 'heavy' | 'joined';

export const sum = (lengths: number[]): number => lengths.reduce((total, length) => total + length, 0);

/** All words reach the page through here, and so are escaped. */
export function text(style: TypeStyle, words: string): Content {
  const { size, line } = TYPE[style];
  return (width) =>
    words === ''
      ? stack([])
      : {
          html: `<p class="${style}">${escapeHtml(words)}</p>`,
          height: line * linesNeeded(words, width / size),
        };
}

export function gap(height: number): Content {
  return () => ({ html: `<div style="height:${height}pt"></div>`, height });
}

export function stack(blocks: Block[]): Block {
  return { html: blocks.map(({ html }) => html).join(''), height: sum(blocks.map(({ height }) => height)) };
}

export function flow(...contents: Content[]): Content {
  return (width) => stack(contents.map((content) => content(width)));
}

export function within(tag: string, { html, height }: Block): Block {
  return { html: `<${tag}>${html}</${tag}>`, height };
}

export function row(widths: number[], edge: Edge, cells: Cell[], tag: 'td' | 'th' = 'td'): Block {
  const left = [...widths];
  const laid = cells.map(({ content, span = 1, look }) => {
    const { html, height } = content(sum(left.splice(0, span)) - 2 * CELL_PADDING - RULE);
    const attributes = (span > 1 ? ` colspan="${span}"` : '') + (look ? ` class="${look}"` : '');
    return { html: `<${tag}${attributes}>${html}</${tag}>`, height };
  });
  const above = edge === 'joined' ? 0 : RULE + CELL_PADDING;
  return {
    html: `<tr class="${edge}">${stack(laid).html}</tr>`,
    height: above + Math.max(...laid.map(({ height }) => height)) + CELL_PADDING,
  };
}

export function table(widths: number[], rows: Block[]): Block {
  const columns = { html: widths.map((width) => `<col style="width:${width}pt">`).join(''), height: 0 };
  return within('table', stack([columns, ...rows]));
}

/** A small table whose columns share out the width. */
export function grid(shares: number[], rows: [Edge, Cell[]][]): Content {
  return (width) => {
    const widths = shares.map((share) => Math.floor((width * share) / sum(shares)));
    return table(
      widths,
      rows.map(([edge, cells]) => row(widths, edge, cells)),
    );
  };
}
