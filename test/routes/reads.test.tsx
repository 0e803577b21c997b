import { screen } from '@testing-library/react-native';
import { addSampleDrives } from '../../dev/drives/sampleLogbook';
import { pendingDrive, phoneIn } from '../logbook';
import { mountApp, press } from './harness';

test('the tabs read no track points, and a drive’s own screen reads only its own', async () => {
  const trackReads = [];
  const phone = await phoneIn('AU-NSW', {
    beforeCall: (name, [sql, params]) => name === 'all' && /trackPoints/.test(sql) && trackReads.push(params),
  });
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
