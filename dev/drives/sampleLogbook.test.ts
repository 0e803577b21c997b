import { onboardedPhone } from '../../test/phone/nodePhone';
import { addSampleDrives } from './sampleLogbook';

async function sample(...loads) {
  const phone = await onboardedPhone();
  for (const load of loads) await addSampleDrives(phone.send, load);
  return phone.snapshot();
}

test('300 drives make about 120 hours in the past, with night, highway and a few unchecked', async () => {
  const { saved, now } = await sample({ count: 300, seed: 1 });
  const hoursOf = (field) => saved.reduce((sum, session) => sum + session[field], 0) / 60;
  expect(saved).toHaveLength(300);
  expect(saved[0].endAt).toBeLessThan(now);
  expect(hoursOf('durationMin')).toBeCloseTo(120, -1);
  expect(hoursOf('nightMin')).toBeGreaterThan(20);
  expect(hoursOf('highwayMin')).toBeGreaterThan(10);
  expect(saved.filter(({ unchecked }) => unchecked)).toHaveLength(3);
});

test('the seed decides the drives', async () => {
  const outlines = async (seed) => (await sample({ count: 5, seed })).saved.map(({ outline }) => outline);
  expect(await outlines(1)).toEqual(await outlines(1));
  expect(await outlines(1)).not.toEqual(await outlines(2));
});

test('loading the same sample again adds nothing', async () => {
  const { saved, pending } = await sample({ count: 30, seed: 1 }, { count: 30, seed: 1 });
  expect([saved.length, pending.length]).toEqual([30, 0]);
});
