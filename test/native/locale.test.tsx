import { screen } from '@testing-library/react-native';
import { typeIn } from '../logbook';
import { onboardedPhone } from '../phone/nodePhone';
import { meanwhile, mountApp } from '../routes/harness';

test('times follow a 24-hour setting that changed while the app was in the background', async () => {
  const locale = { languageTag: 'en-AU', country: 'AU', uses24HourClock: false };
  const phone = await onboardedPhone({ locale });
  await typeIn(phone, '2027-03-01 16:00-17:00');
  await mountApp(phone);
  expect(screen.getByText(/^4:00\spm/)).toBeOnTheScreen();

  await meanwhile(() => phone.background());
  locale.uses24HourClock = true;
  await meanwhile(() => phone.open());

  expect(screen.getByText(/^16:00/)).toBeOnTheScreen();
});
