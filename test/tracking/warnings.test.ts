import { DAY, HOUR, MINUTE } from '../../src/constants/time';
import { startDrive, stopDrive } from '../../src/lib/tracking/commands';
import { REOPEN_NOTICE, storageNotice } from '../../src/lib/tracking/notices';
import { closedPhone, onboardedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';
import { MANNERS } from '../phone/system';

const LOW_STORAGE_NOTICE = storageNotice('low');
const FAILED_WRITE_NOTICE = storageNotice('full');

const countShown = (phone, notice) => phone.shown.filter(({ id }) => id === notice.id).length;

describe.each(MANNERS)('on %s', (manner) => {
  describe.each([
    ['full', LOW_STORAGE_NOTICE],
    ['unwritable', FAILED_WRITE_NOTICE],
  ])('the warning that the disk is %s', (diskState, notice) => {
    async function driveForHalfAnHour() {
      const phone = await closedPhone({ manner });
      await phone.setDisk(diskState);
      const route = script(phone.now);
      await phone.feed(route.move(15, 15).still(3).move(12, 15).fixes());
      return { phone, route };
    }

    test('is deferred until the car has parked', async () => {
      const { phone, route } = await driveForHalfAnHour();
      expect(phone.shown).toEqual([]);

      await phone.feed(route.still(10).fixes());
      expect(countShown(phone, notice)).toBe(1);
    });

    test('shows although the process died during the drive', async () => {
      const { phone } = await driveForHalfAnHour();
      phone.kill();
      await phone.wait(20 * MINUTE);
      expect(countShown(phone, notice)).toBe(1);
    });
  });

  test.each([
    ['before a drive', 0],
    ['during a drive', 4],
  ])(
    'the warning for a database that locks %s is deferred until the car has parked',
    async (_, unlockedMinutes) => {
      let isLocked = false;
      const phone = await closedPhone({
        manner,
        beforeCall(name) {
          if (isLocked && name === 'exec') throw new Error('database is locked');
        },
      });
      await phone.open();
      const route = script(phone.now);
      await phone.feed(route.move(unlockedMinutes, 15).fixes());
      phone.kill();
      isLocked = true;
      await phone.feed(route.move(15, 15).still(3).move(12, 15).fixes());
      expect(phone.shown).toEqual([]);

      await phone.feed(route.still(20).fixes());
      expect(countShown(phone, REOPEN_NOTICE)).toBe(1);
    },
  );
});

test('a warning is deferred while the car moves on after Stop', async () => {
  const phone = await onboardedPhone();
  await phone.send(startDrive('manual'));
  await phone.setDisk('unwritable');
  const route = script(phone.now);
  await phone.feed(route.move(10, 15).fixes());
  await phone.send(stopDrive());
  await phone.feed(route.move(15, 15).fixes());
  expect(countShown(phone, FAILED_WRITE_NOTICE)).toBe(0);
});

test('a dismissed warning is not repeated after the next drive', async () => {
  const phone = await closedPhone();
  await phone.setDisk('full');
  const route = script(phone.now);
  await phone.feed(route.move(30, 15).still(10).fixes());
  phone.dismiss(LOW_STORAGE_NOTICE.id);
  await phone.feed(route.move(10, 15).still(10).fixes());
  expect(countShown(phone, LOW_STORAGE_NOTICE)).toBe(1);
});

test('the warning that Android lost its service is deferred until the sparse fixes stop', async () => {
  const phone = await closedPhone({ manner: 'android' });
  phone.update();
  await phone.feed(script(phone.now).move(90, 15).fixes());
  expect(countShown(phone, REOPEN_NOTICE)).toBe(0);

  await phone.wait(HOUR);
  expect(countShown(phone, REOPEN_NOTICE)).toBe(1);
});

describe('opening the app before the warning that Android lost its service', () => {
  async function visitAfterReboot() {
    const phone = await closedPhone({ manner: 'android' });
    await phone.feed(script(phone.now).fixes());
    await phone.reboot();
    await phone.feed(script(phone.now).fixes());
    await phone.wait(MINUTE);
    await phone.open();
    await phone.background();
    return phone;
  }

  test('cancels the warning', async () => {
    const phone = await visitAfterReboot();
    await phone.wait(HOUR);
    expect(phone.shown).toEqual([]);
  });

  test('keeps the warning for days without a fix', async () => {
    const phone = await visitAfterReboot();
    await phone.wait(6 * DAY);
    expect(countShown(phone, REOPEN_NOTICE)).toBe(1);
  });
});
