import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';
import { space } from '../../src/constants/theme';
import { onboardedPhone } from '../phone/nodePhone';
import { meanwhile, mountApp, press } from '../routes/harness';

const VIEWPORT_HEIGHT = 250;
const NOTES_TOP = 600;

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

function setNotesHeight(height: number) {
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, NOTES_TOP, 300, height));
}

/** The scroll offset at which a Notes field of `height` ends just above the bottom of the viewport. */
function getExpectedOffset(height: number) {
  return { y: NOTES_TOP + height + space.lg - VIEWPORT_HEIGHT };
}

beforeEach(async () => {
  await mountApp(await onboardedPhone({ manner: 'ios' }), '/sessions');
  await press('Add a drive');
  setNotesHeight(92);
  for (const scrollView of screen.UNSAFE_getAllByType(ScrollView)) {
    scrollView.props.onLayout?.({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  }
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  scrollTo.mockClear();
});

describe('the focused field', () => {
  it('is scrolled into view when the keyboard animation ends', async () => {
    const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
    await meanwhile(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

    expect(scrollTo).toHaveBeenLastCalledWith(getExpectedOffset(92));
  });

  it('is scrolled into view when a new line makes it taller', () => {
    setNotesHeight(118);
    fireEvent(screen.getByLabelText('Notes'), 'layout');

    expect(scrollTo).toHaveBeenLastCalledWith(getExpectedOffset(118));
  });
});
