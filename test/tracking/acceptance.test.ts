import { HOUR } from '../../src/constants/time';
import { readTotals } from '../../src/lib/logbook/totals';
import { closedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';
import { MANNERS } from '../phone/system';
import { relaunched, usualDrive } from './helpers';

describe.each(MANNERS)('with the app closed (%s)', (manner) => {
  test('acceptance check 2: a drive is notified and left pending', async () => {
    const phone = await closedPhone({ manner });
    await usualDrive(phone);

    expect(phone.shown).toMatchObject([{ title: expect.stringContaining('Drive finished'), silent: false }]);
    const { pending } = await relaunched(phone);
    expect(pending).toHaveLength(1);
    expect(pending[0].durationMin).toBeCloseTo(20, 0);
  });

  test('acceptance check 3: a three-minute drive leaves no session', async () => {
    const phone = await closedPhone({ manner });
    await phone.feed(script(phone.now).move(3, 15).still(10).fixes());

    expect(phone.shown).toEqual([]);
    expect(await relaunched(phone)).toMatchObject({
      pending: [],
      saved: [],
      discarded: [],
      tracking: { live: null },
    });
  });

  test('acceptance check 4: a two-minute stop stays inside one session', async () => {
    const phone = await closedPhone({ manner });
    await phone.feed(script(phone.now).move(10, 15).still(2).move(10, 15).still(10).fixes());

    const { pending, saved } = await relaunched(phone);
    expect([...pending, ...saved]).toHaveLength(1);
    expect(pending[0].durationMin).toBeCloseTo(22, 0);
  });

  test('acceptance check 5: a drive left for 24 hours is saved and counts', async () => {
    const phone = await closedPhone({ manner });
    await usualDrive(phone);
    await phone.wait(23 * HOUR);
    expect((await relaunched(phone)).saved).toEqual([]);

    await phone.wait(HOUR);
    expect((await relaunched(phone)).saved).toMatchObject([{ autoSaved: true }]);
    expect((await phone.send(({ draft }) => readTotals(draft))).counted.total).toBeCloseTo(20, 0);
    expect(phone.tray).toEqual([]);
  });
});
