import type { DoseStatus } from '@/api/generated/types.gen';
import { buildPhase, buildStoredDoseLog, buildStoredMedication } from '@test/factories/medications';
import { listDosesBetween } from '@test/medications';

import { type DoseState, getDoseState, listDoses } from './doses';
import cases from '../../server/tests/medications/dose_cases.json';

describe.each(cases)('the case shared with the server: $name', (sharedCase) => {
  const { phases, asNeeded = false, stoppedAt, createdAt, untrackedDoses } = sharedCase;
  const [firstDate, lastDate] = sharedCase.range as [string, string];
  const medication = buildStoredMedication({
    phases: phases.map(buildPhase),
    asNeeded,
    untrackedDoses,
    active: !stoppedAt,
    stoppedAt: stoppedAt ? Date.parse(stoppedAt) : null,
    createdAt: createdAt ? Date.parse(createdAt) : 0,
  });
  const medications = [medication];
  const scheduledDoses = listDosesBetween({ medications, logs: [] }, firstDate, lastDate);

  it('has the same counts', () => {
    const logs = sharedCase.logs.map(({ date, time, status }) =>
      buildStoredDoseLog(medication.id, date, time, status as DoseStatus),
    );

    const doses = listDosesBetween({ medications, logs }, firstDate, lastDate);

    const now = Date.parse(sharedCase.now);
    const countState = (state: DoseState) =>
      doses.filter((dose) => dose.time !== null && getDoseState(dose, now) === state).length;
    expect({
      scheduled: scheduledDoses.length,
      taken: countState('taken'),
      skipped: countState('skipped'),
      notRecorded: countState('missed'),
      takenAsNeeded: doses.filter((dose) => dose.time === null).length,
    }).toEqual(sharedCase.counts);
  });

  it('ends with the same doses', () => {
    const expected = sharedCase.lastDoses.map(({ at, dose }) => ({
      scheduledAt: Date.parse(at),
      dose,
    }));

    expect(scheduledDoses.slice(-expected.length)).toMatchObject(expected);
  });
});

it.each([
  { recordedTimes: ['08:00'], schedule: ['21:00'], expected: [] },
  { recordedTimes: ['08:00'], schedule: ['09:00', '20:00'], expected: ['20:00'] },
  { recordedTimes: ['20:00'], schedule: ['08:00', '21:00'], expected: ['08:00'] },
  { recordedTimes: ['08:00', '14:00'], schedule: ['12:00', '18:00', '23:00'], expected: ['23:00'] },
  { recordedTimes: ['08:00', '14:00'], schedule: ['20:00'], expected: [] },
])(
  'leaves $expected unrecorded when doses recorded at $recordedTimes move to $schedule',
  ({ recordedTimes, schedule, expected }) => {
    const medication = buildStoredMedication({ phases: [buildPhase({ schedule })] });
    const logs = recordedTimes.map((time) => buildStoredDoseLog(medication.id, '2027-06-01', time));

    const doses = listDoses({ medications: [medication], logs }, '2027-06-01');

    expect(doses.filter((dose) => !dose.log).map((dose) => dose.time)).toEqual(expected);
  },
);
