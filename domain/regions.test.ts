import { expect, test } from 'vitest';
import { REGION_CODES, getRegionAliases, getRegionName } from './regions';
import { includesWordPrefix } from './text';

test.each([
  ['USA', ['US']],
  ['u.s.a.', ['US']],
  ['UAE', ['AE']],
  ['Turkey', ['TR']],
  ['Czech Republic', ['CZ']],
  ['UK', ['GB', 'UA']],
  ['Deutschland', ['DE']],
  ['cote d’ivoire', ['CI']],
  ['south af', ['ZA']],
])('"%s" names the regions %j', (searchText, expected) => {
  const matches = REGION_CODES.filter((region) =>
    [getRegionName(region), ...getRegionAliases(region)].some((name) =>
      includesWordPrefix(name, searchText),
    ),
  );
  expect(matches).toEqual(expected);
});
