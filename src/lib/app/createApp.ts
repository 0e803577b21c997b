import type { Fix } from '../detection/types';
import type { Device } from '../device/device';
import { beginDraft } from '../storage/draft';
import { OpenError } from '../storage/errors';
import { openRepository } from '../storage/sqlRepository';
import { storeOver, type Store } from '../storage/store';
import { createAligner } from '../tracking/aligner';
import { receiveActivity, receiveFixes } from '../tracking/commands';
import { scheduleOpenFailureWarning } from '../tracking/openFailureWarning';
import { createProgressKeeper } from '../voice/progress';
import type { Command, Send } from './command';
import { createPublisher, type Publisher } from './publisher';

/** Over five hours, at the one a second that iOS sends. */
const MOST_WAITING_FIXES = 20_000;

export interface App {
  device: Device;
  send: Send;
  published: Publisher['published'];
  /** Starts publishing the logbook. A background wake never asks, and so never reads all of it. */
  watch(): void;
}

/** Runs every change on one queue: read, decide, commit, bring the phone into line, publish. */
export function createApp(device: Device): App {
  const publisher = createPublisher();
  const aligner = createAligner(device);
  const progressKeeper = createProgressKeeper();
  let store: Store | undefined;
  /** Those that came while the logbook would not open. The system does not send them again. */
  let waitingFixes: Fix[] = [];
  let queue: Promise<unknown> = Promise.resolve();

  async function openStore(): Promise<Store> {
    try {
      return storeOver(await openRepository(device.openDatabase));
    } catch (error) {
      publisher.fail(error instanceof OpenError ? error.failure : 'unreadable');
      throw error;
    }
  }

  async function run<Result>(command: Command<Result>): Promise<Result> {
    store ??= await openStore();
    if (waitingFixes.length > 0) await run(receiveFixes(waitingFixes.splice(0)));
    const draft = beginDraft(store);
    const context = { draft, device, now: device.clock.now(), uptime: device.clock.uptime() };
    const before = { tracker: draft.read('tracker'), storage: draft.level() };
    const result = await command(context);
    await draft.commit();
    const tracking = await aligner.align(context, before);
    await publisher.publish(context, tracking);
    await progressKeeper.follow(context, publisher.published.getState().snapshot);
    return result;
  }

  const send: Send = (command) => {
    const next = queue.then(() => run(command));
    // A command that fails may have changed the phone first.
    queue = next.catch(aligner.forget);
    return next;
  };

  device.location.listen({
    onFixes: (fixes) =>
      send(receiveFixes(fixes)).catch(async (error: unknown) => {
        if (!(error instanceof OpenError)) throw error;
        waitingFixes = waitingFixes.concat(fixes).slice(-MOST_WAITING_FIXES);
        if (!device.lifecycle.isOnScreen()) {
          await scheduleOpenFailureWarning(device, waitingFixes).catch(() => {});
        }
      }),
    onActivity: (activity) => send(receiveActivity(activity)),
  });

  return { device, send, published: publisher.published, watch: publisher.watch };
}
