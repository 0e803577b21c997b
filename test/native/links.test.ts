import fc from 'fast-check';
import { redirectSystemPath } from '../../app/+native-intent';

const follow = (path, initial = false) => redirectSystemPath({ path, initial });

describe('a link from elsewhere', () => {
  it.each([
    ['roadtally://sessions', '/sessions'],
    ['roadtally:///progress/', '/progress'],
    ['Roadtally://Settings', '/settings'],
    ['roadtally://export?format=csv&share=1#now', '/export'],
  ])('%s opens %s and passes nothing on', (link, tab) => {
    expect(follow(link)).toBe(tab);
    expect(follow(link, true)).toBe(tab);
  });

  it.each([
    'roadtally:///',
    'roadtally://log-driving',
    'roadtally://?phrase=log-driving',
    'roadtally://review/1',
    'roadtally://session/new?notes=planted',
    'roadtally://settings/delete',
    'roadtally://settings/../onboarding',
    'roadtally://settings%2Fdelete',
    'roadtally://_sitemap',
    'com.roadtally.app://onboarding',
    'file:///backup.json',
    'roadtally://%',
    '',
  ])('"%s" opens Home, or leaves an open app where it is', (link) => {
    expect(follow(link, true)).toBe('/');
    expect(follow(link)).toBeNull();
  });

  it('gets no further than a tab, whatever follows its name', () => {
    const property = fc.property(fc.string(), (rest) => {
      expect([null, '/settings']).toContain(follow(`roadtally://settings${rest}`));
    });
    fc.assert(property, { seed: 1 });
  });
});
