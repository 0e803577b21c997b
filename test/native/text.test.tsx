import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { onboardedPhone } from '../phone/nodePhone';
import { mountApp, press } from '../routes/harness';

const getLineHeight = (element) => StyleSheet.flatten(element.props.style).lineHeight;
const findTextElements = (root) => root.findAll((element) => element.type === 'Text');

describe('nested text, whose last lineHeight Android applies to the whole paragraph', () => {
  it.each(['Home', 'Progress'])('has one lineHeight in each paragraph on %s', async (tabName) => {
    await mountApp(await onboardedPhone());
    await press(tabName, 'tab');

    const paragraphs = findTextElements(screen.root)
      .map(findTextElements)
      .filter((spans) => spans.length > 1);

    expect(paragraphs.length).toBeGreaterThan(0);
    for (const spans of paragraphs) {
      expect([...new Set(spans.map(getLineHeight))]).toHaveLength(1);
    }
  });
});

describe('a single-line text input', () => {
  it('has no lineHeight, with which iOS misaligns and truncates its value', async () => {
    await mountApp(await onboardedPhone(), '/settings');
    await press(/^Learner/);

    expect(getLineHeight(screen.getByLabelText('Learner’s name'))).toBeUndefined();
  });
});
