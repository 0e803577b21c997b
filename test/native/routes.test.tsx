import { screen } from '@testing-library/react-native';
import { pendingDrive, typeIn } from '../logbook';
import { closedPhone, newPhone, onboardedPhone } from '../phone/nodePhone';
import { meanwhile, mountApp } from '../routes/harness';

describe('voice, through the real routes', () => {
  it('opens Home on the drive that launched the app', async () => {
    const phone = await closedPhone();
    await phone.assistant.say('log-driving');
    await mountApp(phone);

    expect(phone.assistant.replies).toEqual(['Drive started.']);
    expect(screen.getByText('Drive started.')).toBeOnTheScreen();
    expect(screen.getByText(/Drive in progress/i)).toBeOnTheScreen();
  });

  it('shows the progress that it speaks', async () => {
    const phone = await onboardedPhone({ manner: 'android' });
    await typeIn(phone, '2027-03-01 10:00-11:30');
    await mountApp(phone);
    await meanwhile(() => phone.assistant.say('check-progress'));

    expect(phone.assistant.replies).toEqual(['You have 1.5 of 50 hours, 0 at night.']);
    expect(screen.getByText(phone.assistant.replies[0])).toBeOnTheScreen();
  });

  it('answers during onboarding', async () => {
    const phone = newPhone();
    await phone.assistant.say('log-driving');
    expect((await mountApp(phone)).getSegments()).toContain('(onboarding)');
    expect(phone.assistant.replies).toEqual(['Finish setting up Roadtally first.']);
  });
});

describe('a link, through the real routes', () => {
  it.each(['sessions', 'progress', 'export', 'settings'])('opens the %s tab', async (tab) => {
    const routes = await mountApp(await onboardedPhone(), `roadtally:///${tab}?filter=night`);
    expect(routes.getSegments()).toEqual(['(tabs)', tab]);
    expect(routes.getSearchParams()).toEqual({});
  });

  it.each(['review/ID', 'session/ID', 'session/new', 'settings/delete', 'restore', 'log-driving'])(
    'to %s opens Home and changes nothing',
    async (target) => {
      const phone = await onboardedPhone();
      const drive = await pendingDrive(phone);
      const routes = await mountApp(phone, `roadtally:///${target.replace('ID', drive.id)}`);

      expect(routes.getPathname()).toBe('/');
      expect(phone.snapshot()).toMatchObject({ pending: [drive], saved: [], tracking: { live: null } });
    },
  );

  it('cannot skip onboarding', async () => {
    expect((await mountApp(newPhone(), 'roadtally:///settings')).getSegments()).toContain('(onboarding)');
  });
});
