import { PRESETS, searchRegions, variantsOf } from './presets';
import { REGION_PLACES } from './regionPlaces';

test('every region has one default preset and a place for the sun', () => {
  for (const { region } of PRESETS) {
    expect(variantsOf(region).filter((preset) => preset.default)).toHaveLength(1);
    expect(REGION_PLACES[region]).toBeDefined();
  }
});

test.each([
  ['n.s.w. ', ['AU-NSW']],
  ['south d', ['US-SD']],
  ['Scotland', ['GB-GBN']],
  ['Atlantis', []],
])('a search for "%s" finds %j', (text, ids) => {
  expect(searchRegions(text).map(({ id }) => id)).toEqual(ids);
});
