/** Hears how much of a long job is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

const BATCH_SIZE = 25;

/** Maps a long list a few drives at a time. In between, the screen draws and location fixes come in. */
export async function inBatches<Item, Result>(
  items: readonly Item[],
  work: (batch: Item[]) => Result[] | Promise<Result[]>,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let done = 0; done < items.length; done += BATCH_SIZE) {
    if (done > 0) {
      onProgress?.(done / items.length);
      await new Promise((resolve) => setTimeout(resolve));
    }
    results.push(...(await work(items.slice(done, done + BATCH_SIZE))));
  }
  return results;
}
