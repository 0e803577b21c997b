import { stack } from './blocks';
import type { Block } from './types';

/** Deals blocks onto pages in order. The first page has less room, and may get none. */
function deal(blocks: Block[], firstRoom: number, room: number): Block[][] {
  const pages: Block[][] = [[]];
  let left = firstRoom;
  for (const block of blocks) {
    if (block.height > left) {
      pages.push([]);
      left = room;
    }
    pages[pages.length - 1].push(block);
    left -= block.height;
  }
  return pages;
}

interface Parts {
  opening: Block;
  runningHead: Block;
  rows: Block[];
  tableOf(rows: Block[]): Block;
  closing: Block[];
}

/** Breaks the log into pages here, since iOS neither repeats a table's head nor numbers pages. */
export function paginate({ opening, runningHead, rows, tableOf, closing }: Parts, height: number): Block[] {
  const room = height - runningHead.height;
  const heads = tableOf([]).height;
  const drivePages = deal(rows, height - opening.height - heads, room - heads).map((dealt, index) =>
    stack([index === 0 ? opening : runningHead, tableOf(dealt)]),
  );

  const last = drivePages[drivePages.length - 1];
  const [following, ...others] = deal(closing, height - last.height, room);
  return [
    ...drivePages.slice(0, -1),
    stack([last, ...following]),
    ...others.map((dealt) => stack([runningHead, ...dealt])),
  ];
}
