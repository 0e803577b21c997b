import { screen } from '@testing-library/react-native';
import { MINUTE, SECOND } from '../../src/constants/time';
import { onboardedPhone } from '../phone/nodePhone';
import type { Phone } from '../phone/types';
import { meanwhile, mountApp, press } from '../routes/harness';

describe('the stopwatch on Home, whose timer iOS would keep running in the background', () => {
  let phone: Phone;

  function advanceTime(duration: number) {
    return meanwhile(async () => {
      await phone.wait(duration);
      await jest.advanceTimersByTimeAsync(duration);
    });
  }

  beforeEach(async () => {
    phone = await onboardedPhone({ manner: 'ios' });
    await mountApp(phone);
    await press('Start Drive');
    await meanwhile(() => phone.background());
    await advanceTime(MINUTE);
  });

  it('does not rerender in the background', () => {
    expect(screen.getByRole('timer')).toHaveTextContent('00:00');
  });

  it('resumes in the foreground', async () => {
    await meanwhile(() => phone.open());
    await advanceTime(SECOND);

    expect(screen.getByRole('timer')).toHaveTextContent('01:01');
  });
});
