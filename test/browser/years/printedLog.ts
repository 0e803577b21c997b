const TIME = String.raw`\d\d?:\d\d(?: [ap]m)?`;
const WHEN = String.raw`\w+ \w+,? \d{4} ${TIME} – ${TIME}`;

/** Reads the table of drives back from the words of the PDF. */
export function printedDrives(printed: string) {
  const [table] = printed.split(/Total of \d+ drives/);
  const rows = table.matchAll(new RegExp(`\\d+ (${WHEN}) (.*?)(?=\\b\\d+ ${WHEN}|$)`, 'gi'));
  return [...rows].map(([, when, cells]) => {
    const words = cells.split(' ');
    const [, night, minutes, highway, distance] = words.map((word) => (word === '–' ? 0 : Number(word)));
    return { when, night, minutes, highway, distance, rest: words.slice(5).join(' ') };
  });
}
