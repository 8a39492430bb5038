import { buildTrial } from '@test/factories/trials';

import { describeAgeLimits, describeLocation, describeRequirement } from './descriptions';

it.each([
  [18, null, 'Age 18 or over'],
  [null, 21, 'Age 21 or under'],
  [3, 21, 'Age 3 to 21'],
  [0.5, 21, 'Age 6 months to 21 years'],
  [1, 1.5, 'Age 1 year to 18 months'],
  [7 / 365, null, 'Age 7 days or over'],
])('describes the age limits %p and %p', (minimumYears, maximumYears, expected) => {
  expect(describeAgeLimits({ minimumYears, maximumYears })).toBe(expected);
});

it.each([
  ['100', '0'],
  ['80', '1'],
  ['70', '1'],
  ['60', '2'],
  ['40', '3'],
])('describes KPS %s like ECOG %s', (score, grade) => {
  expect(describeRequirement({ kind: 'minimum_kps', value: score })).toBe(
    describeRequirement({ kind: 'maximum_ecog', value: grade }),
  );
});

it.each([
  [{ nearestSite: { city: 'York', distanceKm: 35.4 } }, 'York · about 22 miles'],
  [{ nearestSite: { city: 'Leeds', distanceKm: 0 } }, 'Leeds · about 1 mile'],
  [{ siteCount: 40, countries: ['France', 'Italy', 'Spain'] }, '40 sites · 3 countries'],
  [{ siteCount: 0, countries: [] }, 'No open sites listed'],
])('describes the location of a trial with %j', (fields, expected) => {
  expect(describeLocation(buildTrial(fields))).toBe(expected);
});
