import type { Files, PickedFile } from '../../src/lib/device/files';

const urlOf = (text: string, type: string): string => URL.createObjectURL(new Blob([text], { type }));

function download(name: string, text: string): void {
  const href = urlOf(text, 'application/octet-stream');
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

function openForPrinting(html: string): void {
  const tab = window.open(urlOf(html, 'text/html'));
  if (!tab) throw new Error('The browser blocked the new tab');
  tab.addEventListener('load', () => tab.print());
}

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** A browser keeps no files, so sharing one downloads it, or opens it for printing. */
export const browserFiles: Files = {
  make: async () => {},
  purge: async () => {},
  share: async (file) => (file.kind === 'pdf' ? openForPrinting(file.html) : download(file.name, file.text)),
  async pick(mostBytes): Promise<PickedFile | null> {
    const file = await chooseFile();
    if (!file) return null;
    return file.size > mostBytes ? { problem: 'too-large' } : { text: await file.text() };
  },
};
