// Android's WebView runs no script while it prints, so text cannot be measured there. These widths, in
// ems, are generous for Helvetica, Arial, Roboto and the fonts that stand in for other scripts.

const WIDTHS: [characters: RegExp, ems: number][] = [
  [/[ \u00a0\u202fijlftI.,:;'’!]/, 0.32],
  [/[mwMW@%]/, 1],
  [/[A-Z&]/, 0.76],
  [/[ -~–]/, 0.58],
  [/[\p{Mn}\p{Cf}]/u, 0],
  // Accented Latin, Greek, Cyrillic, Hebrew, Arabic and Thai.
  [/\p{Lu}/u, 1],
  [/[\u00a0-\u06ff\u0e00-\u0eff\u1e00-\u1fff]/, 0.85],
  // Chinese, Japanese and Korean.
  [/[\u2e80-\ud7ff\uff00-\uffef]/, 1.05],
];

/** Emoji and the broad letters of South Asian scripts, among others. */
const ANY_OTHER_WIDTH = 1.5;

const PLAIN_WIDTHS = Array.from({ length: 128 }, (_, code) => lookUp(String.fromCharCode(code)));

function lookUp(character: string): number {
  return WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? ANY_OTHER_WIDTH;
}

/** The most lines that text takes when it wraps at spaces, or anywhere in a word too long for a line. */
export function linesNeeded(text: string, lineEms: number): number {
  let lines = 1;
  let line = 0;
  let word = 0;
  for (const character of text) {
    const width = character === '\n' ? 0 : (PLAIN_WIDTHS[character.charCodeAt(0)] ?? lookUp(character));
    if (character === '\n' || line + width > lineEms) {
      lines += 1;
      if (character === '\n' || word + width > lineEms) word = 0;
      line = word;
    }
    line += width;
    word = character === ' ' ? 0 : word + width;
  }
  return lines;
}
