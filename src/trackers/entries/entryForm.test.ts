import { addMinutes } from 'date-fns';

import type { TrackerContent } from '@/api/generated/types.gen';
import { createResolver } from '@/forms/validation';
import { buildEntry, buildTracker } from '@test/factories/trackers';
import { SEIZURE_TRACKER } from '@test/trackers';

import { createEntrySchema, type EntryValues, getEntryValues } from './entryForm';

const TRACKER_ID = 'tracker';

async function submitValues(tracker: Partial<TrackerContent>, values: Partial<EntryValues>) {
  const resolve = createResolver(createEntrySchema({ id: TRACKER_ID, ...buildTracker(tracker) }));
  const options = { fields: {}, shouldUseNativeValidation: false };
  return resolve({ ...getEntryValues(null), ...values }, undefined, options);
}

it.each([
  ['number', '37,8', 37.8],
  ['number', '37.8', 37.8],
  ['scale', '0', 0],
  ['scale', '10', 10],
  ['count', '0', 0],
  ['boolean', '0', 0],
] as const)('stores the %s answer "%s" as %d', async (type, answer, value) => {
  const { values } = await submitValues({ type }, { answer });

  expect(values).toMatchObject({ valueType: type, value, choice: null });
});

it('stores a numeric choice as text', async () => {
  const { values } = await submitValues({ type: 'choice' }, { answer: '2' });

  expect(values).toMatchObject({ value: null, choice: '2' });
});

it.each([
  ['scale', '7,5', '0–10'],
  ['scale', '11', '0–10'],
  ['scale', '-1', '0–10'],
  ['scale', '', '0–10'],
  ['count', '-1', 'least this can be is 0'],
  ['count', '1.5', 'whole number'],
  ['count', '1000001', 'most this can be is 1,000,000'],
  ['number', 'high', 'enter a number'],
  ['number', ' ', 'fill this in'],
  ['boolean', null, 'choose one'],
  ['choice', null, 'choose one'],
] as const)('refuses the %s answer "%s"', async (type, answer, message) => {
  const { errors } = await submitValues({ type }, { answer });

  expect(errors).toMatchObject({ answer: { message: expect.stringContaining(message) } });
});

it('accepts a time 5 minutes ahead', async () => {
  const recordedAt = addMinutes(Date.now(), 5).getTime();

  const { values } = await submitValues({}, { answer: '5', recordedAt });

  expect(values).toMatchObject({ recordedAt });
});

it('refuses a time 6 minutes ahead', async () => {
  const recordedAt = addMinutes(Date.now(), 6).getTime();

  const { errors } = await submitValues({}, { answer: '5', recordedAt });

  expect(errors).toMatchObject({ recordedAt: { message: expect.stringContaining('future') } });
});

it.each([
  ['', '90', 90],
  ['1', '30', 90],
  ['1,5', '', 90],
  ['120', '', 7200],
  ['', '', null],
])('stores "%s" minutes and "%s" seconds as %s', async (minutes, seconds, seizureDurationSec) => {
  const { values } = await submitValues(SEIZURE_TRACKER, { duration: { minutes, seconds } });

  expect(values).toMatchObject({ value: 1, seizureDurationSec });
});

it.each([
  ['0', '0'],
  ['120', '1'],
])('refuses %s minutes and %s seconds', async (minutes, seconds) => {
  const { errors } = await submitValues(SEIZURE_TRACKER, { duration: { minutes, seconds } });

  expect(errors).toMatchObject({ duration: { message: expect.stringContaining('7,200') } });
});

it('returns a seizure unchanged if no field is edited', async () => {
  const entry = buildEntry(TRACKER_ID, {
    valueType: 'count',
    value: 1,
    seizureDurationSec: 125,
    witnessed: false,
  });

  const { values } = await submitValues(SEIZURE_TRACKER, getEntryValues(entry));

  expect(values).toEqual(entry);
});
