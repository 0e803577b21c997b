import type { HeldNotice, Notifier } from '../device/notifier';
import { planNotices } from './noticePlan';
import type { PlannedNotice } from './plannedNotice';
import type { Situation } from './situation';

interface NoticeAligner {
  align(situation: Situation): Promise<void>;
  forget(): void;
}

/**
 * Makes the phone's notifications match the plan. The phone's own lists are the record of what was sent,
 * so a process that dies between a commit and a notification neither loses it nor sends it twice.
 */
export function createNoticeAligner(notifier: Notifier): NoticeAligner {
  let known: HeldNotice[] | null = null;

  /** Resolves to what the phone then holds. */
  async function send({ notice, at, fresh }: PlannedNotice, held: HeldNotice | undefined, now: number) {
    const { id, sessionId } = notice;
    if (at > now) {
      if (held?.scheduledAt !== at) await notifier.schedule(notice, at);
      return { id, sessionId, scheduledAt: at };
    }
    const unseen = held ? held.scheduledAt !== null : fresh;
    if (!unseen) return held;
    await notifier.show(notice);
    return { id, sessionId, scheduledAt: null };
  }

  return {
    forget() {
      known = null;
    },
    async align(situation) {
      // Nothing would show, and what iOS refused to schedule would be tried again at every fix.
      if (situation.access.notifications !== 'granted') return;
      const mayHaveFired = known?.some(
        ({ scheduledAt }) => scheduledAt !== null && scheduledAt <= situation.now,
      );
      const held = known && !mayHaveFired ? known : await notifier.held();
      const plan = await planNotices(situation, held);

      for (const { id } of held) {
        if (!plan.some(({ notice }) => notice.id === id)) await notifier.withdraw(id);
      }
      known = [];
      for (const planned of plan) {
        const current = held.find(({ id }) => id === planned.notice.id);
        const sent = await send(planned, current, situation.now);
        if (sent) known.push(sent);
      }
    },
  };
}
