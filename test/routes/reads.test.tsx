import { screen } from '@testing-library/react-native';
import { addSampleDrives } from '../../dev/drives/sampleLogbook';
import { removeSessions } from '../../src/lib/logbook/removal';
import { pendingDrive, phoneIn } from '../logbook';
import { mountApp, press } from './harness';

async function createPhoneWithReadLog() {
  const trackReads = [];
  const phone = await phoneIn('AU-NSW', {
    beforeCall: (name, [sql, params]) => name === 'all' && /trackPoints/.test(sql) && trackReads.push(params),
  });
  return { phone, trackReads };
}

test('the tabs read no track points, and a drive’s own screen reads only its own', async () => {
  const { phone, trackReads } = await createPhoneWithReadLog();
  await addSampleDrives(phone.send, { count: 8, seed: 3 });
  const { id } = await pendingDrive(phone);
  await phone.background();
  phone.kill();
  trackReads.length = 0;

  await mountApp(phone);
  for (const tab of ['Sessions', 'Progress', 'Export', 'Settings']) {
    await press(tab, 'tab');
    expect(screen.getByRole('heading', { name: tab })).toBeOnTheScreen();
  }
  await press('Home', 'tab');
  expect(trackReads).toEqual([]);

  await press(/^Review your drive/);
  expect(trackReads).toEqual([[id]]);
});

test('Home reads no track points when Recently removed holds a passenger trip', async () => {
  const { phone, trackReads } = await createPhoneWithReadLog();
  const { id } = await pendingDrive(phone);
  await phone.send(removeSessions([id], 'passenger'));
  await phone.background();
  phone.kill();
  trackReads.length = 0;

  await mountApp(phone);

  expect(trackReads).toEqual([]);
});
