import { SyncScheduler } from './SyncScheduler';

beforeEach(() => jest.useFakeTimers());

it('merges requests made during a sync into one more sync', async () => {
  const runSync = jest.fn().mockResolvedValue(undefined);
  const { requestSync } = new SyncScheduler(runSync);

  await Promise.all([requestSync(), requestSync(), requestSync()]);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('retries a failed sync within a second', async () => {
  const runSync = jest.fn().mockRejectedValueOnce(new Error('Offline'));
  await new SyncScheduler(runSync).requestSync();

  await jest.advanceTimersByTimeAsync(1_000);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it('backs off while failures continue', async () => {
  const runSync = jest.fn().mockRejectedValue(new Error('Offline'));
  await new SyncScheduler(runSync).requestSync();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(runSync.mock.calls.length).toBeLessThan(12);
});

it('does not sync after it is stopped', async () => {
  const runSync = jest.fn().mockResolvedValue(undefined);
  const scheduler = new SyncScheduler(runSync);
  await scheduler.requestSync();

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});
