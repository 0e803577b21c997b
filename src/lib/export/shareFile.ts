import { Refusal } from '../app/command';
import type { Files, OutgoingFile } from '../device/files';

export const NOT_MADE = 'The file couldn’t be made. Free up some space and try again.';

export async function shareFile(files: Files, file: OutgoingFile): Promise<void> {
  await files.make(file);
  await files.share(file).catch(() => {
    throw new Refusal(
      `Sharing isn’t available right now. The file is kept as ${file.name}, so try again later.`,
    );
  });
}
