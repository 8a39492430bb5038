import { buildMedication, buildPhase } from '@test/factories/medications';

import { describeMedication } from './descriptions';

const taper = buildMedication({
  phases: [
    buildPhase({
      dose: '4 mg',
      schedule: ['08:00'],
      startDate: '2027-03-15',
      endDate: '2027-03-19',
    }),
    buildPhase({
      dose: '2 mg',
      schedule: ['08:00'],
      startDate: '2027-03-20',
      endDate: '2027-03-24',
    }),
  ],
});

it.each([
  ['2027-03-14', 'Starts 15 Mar'],
  ['2027-03-19', '08:00 · Until 19 Mar, then 2 mg'],
  ['2027-03-20', '08:00 · Until 24 Mar'],
  ['2027-03-25', 'Finished 24 Mar 2027'],
])('describes a taper on %s as "%s"', (today, expected) => {
  expect(describeMedication(taper, today)).toBe(expected);
});
