import { DAY, HOUR, MINUTE } from '../../src/constants/time';
import { removeSessions } from '../../src/lib/logbook/removal';
import { saveSession } from '../../src/lib/logbook/saving';
import { startDrive, stopDrive } from '../../src/lib/tracking/commands';
import { closedPhone, onboardedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';
import { MANNERS } from '../phone/system';
import { relaunched, titles, usualDrive } from './helpers';

describe("a drive's notification", () => {
  test('reaches the app once from a cold start, with the drive it is for', async () => {
    const phone = await closedPhone();
    await usualDrive(phone);
    phone.kill();
    const { device } = await phone.tap(phone.tray[0].id);

    const onTap = jest.fn();
    device.notifier.onTap(onTap)();
    device.notifier.onTap(onTap);
    expect(onTap.mock.calls).toEqual([[phone.snapshot().pending[0].id]]);
  });

  test('reaches a running app once', async () => {
    const phone = await onboardedPhone();
    const onTap = jest.fn();
    phone.app.device.notifier.onTap(onTap);
    await usualDrive(phone);
    await phone.tap(phone.tray[0].id);
    phone.app.device.notifier.onTap(onTap);
    expect(onTap).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['saved', (id) => saveSession(id)],
    ['discarded', (id) => removeSessions([id], 'discarded')],
  ])('is withdrawn when the drive is %s', async (_, dealWith) => {
    const phone = await closedPhone();
    await usualDrive(phone);
    const { pending } = await relaunched(phone);
    expect(phone.tray).toHaveLength(1);
    await phone.send(dealWith(pending[0].id));
    expect(phone.tray).toEqual([]);
  });

  test('is withdrawn when a background wake auto-saves the drive', async () => {
    const phone = await closedPhone();
    await phone.feed(
      script(phone.now)
        .move(20, 15)
        .still(10)
        .silence(24 * 60)
        .still(1)
        .fixes(),
    );
    expect(phone.shown).toHaveLength(1);
    expect(phone.tray).toEqual([]);
  });

  test('does not come back after it is swiped away', async () => {
    const phone = await closedPhone({ manner: 'android' });
    await usualDrive(phone);
    phone.dismiss(phone.tray[0].id);
    await phone.wait(2 * HOUR);
    await relaunched(phone);
    expect(phone.shown).toHaveLength(1);
  });

  test.each([0, 5, 50, 55])('sounds for a car that parks at %i seconds past a minute', async (seconds) => {
    const phone = await closedPhone({ manner: 'android' });
    await phone.wait(seconds * 1000);
    await usualDrive(phone);
    expect(phone.shown).toMatchObject([{ silent: false }]);
  });
});

describe('a trip that was rejected twice before', () => {
  async function createPhoneWithRegularTrip() {
    const phone = await onboardedPhone();
    const firstStartAt = phone.now;
    for (const day of [1, 2]) {
      await usualDrive(phone);
      await phone.send(removeSessions([phone.snapshot().pending[0].id], 'passenger'));
      await phone.wait(firstStartAt + day * DAY - phone.now);
    }
    const shownCount = phone.shown.length;
    return { phone, getNewTitles: () => titles(phone.shown.slice(shownCount)) };
  }

  test.each([
    ['fixes show it parked', 10],
    ['fixes stop at its destination', 0],
  ])('sends no notification when %s', async (_, parkedMinutes) => {
    const { phone, getNewTitles } = await createPhoneWithRegularTrip();
    await phone.feed(script(phone.now).move(20, 15).still(parkedMinutes).fixes());
    await phone.wait(HOUR);

    expect((await relaunched(phone)).pending).toMatchObject([{ doubt: 'regular-trip' }]);
    expect(getNewTitles()).toEqual([]);
  });

  test('sends the scheduled notification when fixes stop beyond its destination', async () => {
    const { phone, getNewTitles } = await createPhoneWithRegularTrip();
    await phone.feed(script(phone.now).move(25, 15).fixes());
    await phone.wait(10 * MINUTE);

    expect(getNewTitles()).toEqual(['Drive finished']);
  });
});

describe('when fixes stop', () => {
  test.each(MANNERS)('one silent notification shows with no code running (%s)', async (manner) => {
    const phone = await closedPhone({ manner });
    await phone.feed(script(phone.now).move(20, 15).fixes());
    phone.kill();
    await phone.wait((manner === 'android' ? 20 : 10) * MINUTE);
    expect(phone.shown).toMatchObject([{ title: 'Drive finished', silent: true }]);

    await phone.tap(phone.tray[0].id);
    expect(phone.snapshot().pending).toHaveLength(1);
    expect(phone.shown).toHaveLength(1);
  });

  test("a wake posts the notification that Android's alarm is late with", async () => {
    const phone = await closedPhone({ manner: 'android' });
    await phone.feed(script(phone.now).move(20, 15).silence(11).still(2).fixes());
    expect(phone.shown).toHaveLength(1);
    await phone.wait(HOUR);
    expect(phone.shown).toHaveLength(1);
  });

  test('the notification is withdrawn if the drive turns out to go on', async () => {
    const phone = await closedPhone();
    const road = script(phone.now);
    await phone.feed(road.move(10, 15).silence(15, 15).move(3, 15).fixes());
    expect(phone.shown).toMatchObject([{ silent: true }]);
    expect(phone.tray).toEqual([]);

    await phone.feed(road.still(10).fixes());
    expect(titles(phone.tray)).toEqual(['Drive finished: 28 min']);
  });

  test('a drive that was saved meanwhile stays closed, and the rest follows on from it', async () => {
    const phone = await closedPhone();
    const road = script(phone.now);
    await phone.feed(road.move(10, 15).fixes());
    await phone.wait(12 * MINUTE);
    await phone.send(saveSession((await relaunched(phone)).pending[0].id));
    await phone.feed(road.silence(15, 15).move(10, 15).still(10).fixes());

    const { saved, pending } = phone.snapshot();
    expect(pending).toMatchObject([{ startAt: saved[0].endAt, doubt: null }]);
    expect(saved[0].durationMin + pending[0].durationMin).toBeCloseTo(35, 0);
  });
});

describe('a drive that the user started', () => {
  test('gets a silent reminder at rest, which goes when the car moves or the drive is stopped', async () => {
    const phone = await onboardedPhone();
    await phone.send(startDrive('manual'));
    await phone.background();
    const road = script(phone.now);
    await phone.feed(road.move(5, 15).still(22).fixes());
    expect(phone.shown).toMatchObject([{ title: 'A drive is still recording', silent: true }]);

    await phone.feed(road.move(2, 15).fixes());
    expect(phone.tray).toEqual([]);
    await phone.feed(road.still(22).fixes());
    await phone.send(stopDrive());
    expect(titles(phone.tray)).toEqual(['Drive finished: 51 min']);
  });

  test('is notified when it ends by itself at twelve hours', async () => {
    const phone = await onboardedPhone({ access: { location: 'blocked' } });
    await phone.send(startDrive('voice'));
    phone.kill();
    await phone.wait(13 * HOUR);
    expect((await relaunched(phone)).pending).toMatchObject([{ durationMin: 720, doubt: 'left-running' }]);
    expect(titles(phone.tray)).toEqual(['Drive finished']);
  });
});
