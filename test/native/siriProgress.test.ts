import { setPreferences } from '../../src/lib/logbook/settings';
import { tick } from '../../src/lib/tracking/commands';
import { closedPhone, onboardedPhone } from '../phone/nodePhone';
import { script } from '../phone/script';

const watchWrites = (phone) => jest.spyOn(phone.assistant.modules.VoiceModule, 'keepProgress');

describe('the reply kept for Siri', () => {
  it('follows an auto-save made with the app closed', async () => {
    const phone = await closedPhone();
    const day = script(phone.now).move(32, 15).still(10);
    await phone.feed(day.fixes());
    await phone.assistant.say('check-progress');

    phone.kill();
    await phone.feed(
      day
        .silence(24 * 60)
        .still(1)
        .fixes(),
    );
    phone.kill();
    await phone.assistant.say('check-progress');

    expect(phone.assistant.replies).toEqual([
      'You have 0 of 50 hours, 0 at night.',
      'You have 0.5 of 50 hours, 0 at night.',
    ]);
    expect(phone.app).toBeNull();
  });

  it.each([
    ['closed', closedPhone],
    ['open', onboardedPhone],
  ])('is left alone by every wake of a drive, with the app %s', async (_state, setUp) => {
    const phone = await setUp();
    const writes = watchWrites(phone);
    await phone.feed(script(phone.now).move(20, 15).still(10).fixes());
    expect(phone.tray).toHaveLength(1);
    expect(writes).not.toHaveBeenCalled();
  });

  it('fails no change when it cannot be written, and is tried again', async () => {
    const phone = await onboardedPhone();
    const writes = watchWrites(phone).mockRejectedValueOnce(new Error('No space left'));
    await phone.send(setPreferences({ units: 'mi' }));
    await phone.send(tick());
    await phone.send(tick());
    expect(phone.snapshot().settings.units).toBe('mi');
    expect(writes).toHaveBeenCalledTimes(2);
  });
});
