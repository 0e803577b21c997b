import { script } from '../phone/script';
import { expect, test } from './fixtures';

test.beforeEach(async ({ sim }) => {
  await sim.onboard();
  await sim.set('Playback', 'Speed', '5000×');
});

test.describe('late at night in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles', locale: 'en-US', startAt: '2027-01-07T23:00-08:00' });

  test('the first drive waits for daylight', async ({ sim }) => {
    await sim.play('School run');
    await expect(sim.clock).toHaveText(/^9:0\d\sAM$/);
    await sim.tapNotification();
    await expect(sim.app.getByRole('group', { name: 'Night: 0 min' })).toBeVisible();
  });
});

test('a drive that sends no notification says where to find out why', async ({ sim }) => {
  await sim.play('Too short');
  await expect(sim.panel.getByRole('status')).toContainText('Detection status');
  await sim.tap('Open Roadtally');
  await sim.openTab('Settings');
  await sim.tap(/^Detection status/);
  await expect(sim.app.getByText(/too short to log/)).toBeVisible();
});

test('with the app open a drive shows live, and once cancelled it ends by silence', async ({ sim }) => {
  await sim.set('Playback', 'The app', 'Stays open');
  await sim.set('Playback', 'Speed', '60×');
  await sim.panelButton(/^Motorway,/).click();
  await expect(sim.app.getByText('Drive in progress')).toBeVisible();
  await expect(sim.clock).toHaveText(/^2:(0[89]|1\d)/);
  await sim.panelButton('Cancel').click();
  await expect(sim.panel.getByRole('status')).toContainText('Cancelled');

  await sim.moveClock('1 hour');
  await sim.tapNotification();
  await expect(sim.app.getByRole('heading', { name: 'Review Drive' })).toBeVisible();
});

test('a GPX file from years ago is driven now', async ({ sim }) => {
  const points = script(Date.UTC(2019, 5))
    .move(10, 20)
    .still(1)
    .fixes()
    .map(
      ({ t, lat, lon }) =>
        `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(t).toISOString()}</time></trkpt>`,
    );
  await sim.openFile('old.gpx', `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`);
  await sim.tapNotification();
  await sim.tap('Save');
  await expect(sim.button(/^Today, 2:0\d\spm, 12\.0 km, (9|10) min/)).toBeVisible();
});

test('a file that cannot be played gets a message that names the cause', async ({ sim }) => {
  await sim.openFile('plan.gpx', '<gpx><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>');
  await expect(sim.panel.getByRole('alert')).toContainText(/Couldn’t play plan\.gpx: .*expected a time/);
  await sim.openFile('huge.json', ' '.repeat(20_000_001));
  await expect(sim.panel.getByRole('alert')).toContainText('Couldn’t play huge.json: it is over 20 MB');
});

test('a day later, a drive that was never reviewed counts as unchecked', async ({ sim }) => {
  await sim.play('School run');
  await sim.moveClock('1 day');
  await sim.tap('Open Roadtally');
  await expect(sim.button(/^22 min unchecked/)).toBeVisible();
});
