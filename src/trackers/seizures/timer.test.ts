import type { Store } from '@/db/store';
import { createStore } from '@test/createStore';
import { listAllEntries } from '@test/trackers';

import { startTimer, stopTimer } from './timer';

const TIMER = { trackerId: 'tracker', startedAt: new Date('2027-01-05T10:00').getTime() };
let store: Store;

beforeEach(async () => {
  store = await createStore();
  await startTimer(store, TIMER);
});

it.each([
  [90, 90],
  [7200, 7200],
  [7201, null],
])(
  'saves a seizure stopped after %d s with a duration of %s',
  async (elapsedSec, seizureDurationSec) => {
    await stopTimer(store, TIMER.startedAt + elapsedSec * 1000);

    expect(await listAllEntries(store)).toMatchObject([
      { recordedAt: TIMER.startedAt, seizureDurationSec },
    ]);
  },
);

it('saves no future time if the clock was set back', async () => {
  const stoppedAt = TIMER.startedAt - 3_600_000;

  await stopTimer(store, stoppedAt);

  expect(await listAllEntries(store)).toMatchObject([
    { recordedAt: stoppedAt, seizureDurationSec: null },
  ]);
});

it('keeps the first start time if started twice', async () => {
  await startTimer(store, { ...TIMER, startedAt: TIMER.startedAt + 5000 });

  await stopTimer(store, TIMER.startedAt + 9000);

  expect(await listAllEntries(store)).toMatchObject([{ seizureDurationSec: 9 }]);
});

it('saves one entry if stopped twice', async () => {
  await stopTimer(store, TIMER.startedAt + 9000);
  await stopTimer(store, TIMER.startedAt + 9100);

  expect(await listAllEntries(store)).toHaveLength(1);
});

it('is not running for another patient', async () => {
  expect(await stopTimer({ ...store, ownerId: 'other' }, TIMER.startedAt + 9000)).toBeNull();
});
