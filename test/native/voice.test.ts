import { HOUR, MINUTE, SECOND } from '../../src/constants/time';
import { CUSTOM_SET } from '../../src/lib/logbook/defaults';
import { presetById } from '../../src/lib/logbook/presets';
import { removeSessions } from '../../src/lib/logbook/removal';
import { setOfPreset } from '../../src/lib/logbook/requirement';
import { addSession, saveSession } from '../../src/lib/logbook/saving';
import { bringForward, chooseRequirementSet } from '../../src/lib/logbook/settings';
import { deleteAllData, stopDrive } from '../../src/lib/tracking/commands';
import { listenForVoice } from '../../src/lib/voice/listen';
import { dayFromIso } from '../../src/utils/localTime';
import { closedPhone, newPhone, onboardedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';

/** Opens the app and listens, as its root layout does. */
async function openAndListen(phone) {
  listenForVoice(await phone.open(), () => {});
  await new Promise(setImmediate);
}

/** All that the phone says in answer. */
async function say(phone, phrase) {
  const before = phone.assistant.replies.length;
  await phone.assistant.say(phrase);
  if (phone.onScreen) await openAndListen(phone);
  return phone.assistant.replies.slice(before);
}

function addHours(hours, nightHours = 0, details = {}) {
  const times = { day: dayFromIso('2027-02-20'), startMinute: 600, endMinute: 600 + hours * 60 };
  return addSession({ times, overrides: { nightMin: nightHours * 60, highwayMin: 0 }, ...details });
}

describe.each(['ios', 'android'] as const)('on %s', (manner) => {
  describe('Log driving', () => {
    it('starts a drive from a cold start, which is recorded like any other', async () => {
      const phone = await closedPhone({ manner });
      expect(await say(phone, 'log-driving')).toEqual(['Drive started.']);

      await phone.feed(script(phone.now).move(12, 10).fixes());
      await phone.send(saveSession(await phone.send(stopDrive())));
      expect(phone.snapshot().saved).toMatchObject([{ source: 'voice', durationMin: 12 }]);
      expect(phone.snapshot().saved[0].distanceM).toBeGreaterThan(7000);
    });

    it('is heard and shown when the app is already open', async () => {
      const phone = await onboardedPhone({ manner });
      const shown = new Promise((resolve) => listenForVoice(phone.app, resolve));
      await phone.assistant.say('log-driving');
      expect(await shown).toEqual({ text: 'Drive started.' });
      expect(phone.assistant.replies).toEqual(['Drive started.']);
    });

    it('starts a drive without location', async () => {
      const phone = await closedPhone({ manner, access: { location: 'blocked', alwaysLocation: 'blocked' } });
      expect(await say(phone, 'log-driving')).toEqual(['Drive started.']);
      expect(phone.snapshot().tracking.live).toMatchObject({ source: 'voice' });
    });

    it('takes over a detected drive', async () => {
      const phone = await onboardedPhone({ manner });
      await phone.feed(script(phone.now).move(8, 15).fixes());
      const { sessionId, startAt } = phone.snapshot().tracking.live;

      expect(await say(phone, 'log-driving')).toEqual(['Drive started.']);
      expect(phone.snapshot().tracking.live).toMatchObject({ sessionId, startAt, source: 'voice' });
    });

    it('reports a drive that the user has already started', async () => {
      const phone = await onboardedPhone({ manner });
      await say(phone, 'log-driving');
      expect(await say(phone, 'log-driving')).toEqual(['This drive is already being logged.']);
    });

    it('starts nothing before onboarding', async () => {
      const phone = newPhone({ manner });
      expect(await say(phone, 'log-driving')).toEqual(['Finish setting up Roadtally first.']);
      expect(phone.snapshot().tracking.live).toBeNull();
      expect(phone.sampling).toBe('off');
    });

    it.each([
      { locked: 20 * SECOND, replies: ['Drive started.'] },
      { locked: 2 * MINUTE, replies: [] },
      { locked: 5 * HOUR, replies: [] },
    ])('answers $replies when the phone stays locked for $locked ms', async ({ locked, replies }) => {
      const phone = await onboardedPhone({ manner });
      await openAndListen(phone);
      await phone.background();

      phone.assistant.sayWhileLocked('log-driving');
      await phone.wait(locked);
      await phone.open();
      await new Promise(setImmediate);
      expect(phone.assistant.replies).toEqual(replies);
      expect(phone.snapshot().tracking.live?.startAt).toBe(replies.length > 0 ? phone.now : undefined);
    });

    it('does not claim a drive when the logbook cannot be read', async () => {
      const phone = newPhone({
        manner,
        overrides: { openDatabase: () => Promise.reject(new Error('Locked')) },
      });
      expect(await say(phone, 'log-driving')).toEqual(['Roadtally couldn’t read your logbook.']);
    });
  });

  describe('Check progress', () => {
    it('speaks the saved hours from a cold start', async () => {
      const phone = await onboardedPhone({ manner });
      await phone.send(addHours(2.5, 1));
      phone.kill();
      expect(await say(phone, 'check-progress')).toEqual(['You have 2.5 of 50 hours, 1 at night.']);
    });

    it('counts neither a drive in progress nor one awaiting review', async () => {
      const phone = await onboardedPhone({ manner });
      await phone.feed(script(phone.now).move(30, 15).fixes());
      expect(await say(phone, 'check-progress')).toEqual(['You have 0 of 50 hours, 0 at night.']);
      await phone.send(stopDrive());
      expect(await say(phone, 'check-progress')).toEqual(['You have 0 of 50 hours, 0 at night.']);
    });

    it('never rounds up', async () => {
      const phone = await onboardedPhone({ manner });
      const others = { highwayMin: 0, lessonMin: 0, badWeatherMin: 0, asOf: '2027-01-01' };
      await phone.send(bringForward({ totalMin: 49.96 * 60, nightMin: 9.99 * 60, ...others }));
      expect(await say(phone, 'check-progress')).toEqual(['You have 49.9 of 50 hours, 9.9 at night.']);
    });

    it('follows the region’s rules, a new target and a deletion', async () => {
      const phone = await onboardedPhone({ manner });
      const id = await phone.send(addHours(2, 0, { lesson: true }));

      await phone.send(chooseRequirementSet(setOfPreset(presetById('AU-NSW'), 0)));
      expect(await say(phone, 'check-progress')).toEqual(['You have 6 of 120 hours, 0 at night.']);
      await phone.send(chooseRequirementSet({ ...CUSTOM_SET, totalHours: 7.5 }));
      expect(await say(phone, 'check-progress')).toEqual(['You have 2 of 7.5 hours, 0 at night.']);
      await phone.send(removeSessions([id], 'deleted'));
      expect(await say(phone, 'check-progress')).toEqual(['You have 0 of 7.5 hours, 0 at night.']);
    });

    it('gives no hours after Delete all data', async () => {
      const phone = await onboardedPhone({ manner });
      await phone.send(addHours(2));
      await phone.send(deleteAllData());
      phone.kill();
      expect(await say(phone, 'check-progress')).toEqual(await say(newPhone({ manner }), 'check-progress'));
      expect(phone.assistant.replies).toEqual([expect.stringMatching(/^\D*Roadtally first\D*$/)]);
    });
  });
});

it('names the two commands when Google Assistant passes on other words', async () => {
  const phone = await closedPhone({ manner: 'android' });
  expect(await say(phone, 'delete everything')).toEqual(['Say “Log driving” or “Check progress”.']);
  expect(phone.snapshot().tracking.live).toBeNull();
});
