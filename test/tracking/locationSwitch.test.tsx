import { onboardedPhone } from '../phone/nodePhone';
import { mountApp, press } from '../routes/harness';

test.each([
  ['android', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ['ios', 'app-settings:'],
])('with location services off on %s, the banner opens %s', async (manner, link) => {
  const phone = await onboardedPhone({ manner, access: { locationServices: false } });
  await mountApp(phone);
  await press(/^Location is off on this phone/);
  expect(phone.openedLinks).toEqual([link]);
});
