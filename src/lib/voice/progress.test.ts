import { CUSTOM_SET, DEFAULT_SETTINGS } from '../logbook/defaults';
import { computeTotals } from '../logbook/totals';
import { progressReply } from './progress';

test('a target typed as 50:20 is spoken as the screens write it', () => {
  const setup = { settings: DEFAULT_SETTINGS, requirementSet: { ...CUSTOM_SET, totalHours: 3020 / 60 } };
  expect(progressReply(computeTotals({ ...setup, saved: [] }), setup)).toBe(
    'You have 0 of 50.33 hours, 0 at night.',
  );
});
