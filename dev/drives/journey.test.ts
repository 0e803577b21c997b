import { removeSessions } from '../../src/lib/logbook/removal';
import { legsOf } from '../../src/lib/detection/legs';
import { onboardedPhone } from '../../test/phone/nodePhone';
import { scriptedJourney } from './journey';
import { SCRIPTS } from './scripts';

async function driver(options = {}) {
  const phone = await onboardedPhone(options);
  const zone = phone.app.device.clock.utcOffsetMin;
  let [lastFix, turn] = [null, 0];

  async function play(name) {
    const script = SCRIPTS.find((each) => each.name === name);
    const { fixes, activities, startAt } = scriptedJourney(script, { now: phone.now, zone, lastFix }, turn++);
    await phone.feed(fixes, activities);
    lastFix = fixes.at(-1);
    return phone.snapshot().pending.filter(({ endAt }) => endAt > startAt);
  }
  return { phone, play };
}

test('played one after another, each scripted drive shows what it is there to show', async () => {
  const { phone, play } = await driver();
  const about = (minutes) => expect.closeTo(minutes, -0.5);
  expect(await play('School run')).toMatchObject([{ durationMin: about(22), highwayMin: 0, doubt: null }]);
  expect(await play('Motorway')).toMatchObject([{ durationMin: about(29), highwayMin: about(16) }]);
  expect(await play('Too short')).toEqual([]);
  expect(await play('Bicycle')).toMatchObject([{ doubt: 'bicycle' }]);
  expect(await play('First lesson')).toMatchObject([{ durationMin: about(16), doubt: null }]);

  const [shared] = await play('Seat swap');
  expect(legsOf(await phone.send(({ draft }) => draft.points(shared.id)), shared)).toHaveLength(3);
});

test('the bus ride becomes a regular trip once it has been rejected twice', async () => {
  const { phone, play } = await driver();
  for (let morning = 0; morning < 2; morning++) {
    const [ride] = await play('Bus ride');
    await phone.send(removeSessions([ride.id], 'passenger'));
  }
  expect(await play('Bus ride')).toMatchObject([{ doubt: 'regular-trip' }]);
});

test.each(['Australia/Sydney', 'America/Los_Angeles', 'Europe/London', 'Pacific/Auckland', 'UTC'])(
  'in %s the sun sets halfway through the dusk drive, in the evening',
  async (timeZone) => {
    const [{ nightMin, durationMin, endAt }] = await (await driver({ timeZone })).play('Dusk');
    expect(nightMin / durationMin).toBeCloseTo(0.5, 0.8);
    expect(new Date(endAt).toLocaleTimeString('en-GB', { timeZone })).toMatch(/^(17|18|19|20):/);
  },
);
