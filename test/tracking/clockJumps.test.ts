import { HOUR, MINUTE } from '../../src/constants/time';
import { startDrive, stopDrive } from '../../src/lib/tracking/commands';
import { onboardedPhone } from '../phone/nodePhone';

const withoutLocation = () => onboardedPhone({ access: { location: 'blocked', alwaysLocation: 'blocked' } });

test.each([-120, -10, 10, 120])(
  'a jump of %d minutes leaves a drive without location its length',
  async (jump) => {
    const phone = await withoutLocation();
    await phone.send(startDrive('manual'));
    await phone.wait(20 * MINUTE);
    await phone.setClock(phone.now + jump * MINUTE);
    await phone.wait(10 * MINUTE);
    await phone.send(stopDrive());
    expect(phone.snapshot().pending).toMatchObject([{ durationMin: 30 }]);
  },
);

test('time with the phone off is not taken for a jump', async () => {
  const phone = await withoutLocation();
  await phone.reboot();
  await phone.open();
  await phone.send(startDrive('manual'));
  await phone.wait(20 * MINUTE);
  await phone.reboot(5 * MINUTE);
  await phone.wait(35 * MINUTE);
  await phone.open();
  await phone.send(stopDrive());
  expect(phone.snapshot().pending).toMatchObject([{ durationMin: 60 }]);
});

describe('a clock set forwards by more than the uptime', () => {
  async function startDriveAfterReboot(manner) {
    const phone = await onboardedPhone({ manner, access: { location: 'blocked' } });
    await phone.reboot();
    await phone.open();
    await phone.send(startDrive('manual'));
    await phone.wait(20 * MINUTE);
    return phone;
  }

  test.each(['ios', 'android'])('does not lengthen a drive on %s', async (manner) => {
    const phone = await startDriveAfterReboot(manner);
    await phone.setClock(phone.now + 2 * HOUR);
    await phone.send(stopDrive());
    expect(phone.snapshot().pending).toMatchObject([{ durationMin: 20 }]);
  });

  test('does not lengthen a drive on android when the process has restarted', async () => {
    const phone = await startDriveAfterReboot('android');
    phone.kill();
    await phone.setClock(phone.now + 2 * HOUR);
    await phone.open();
    await phone.send(stopDrive());
    expect(phone.snapshot().pending).toMatchObject([{ durationMin: 20 }]);
  });
});
