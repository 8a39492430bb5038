import fc from 'fast-check';

import { ApiError } from '@/api/errors';
import { createId } from '@/db/ids';
import { getRecord, saveRecord } from '@/db/records';
import type { SyncApi } from '@/services/syncApi';
import { listUnsyncedRows } from '@/sync/repository';
import { buildTreatment } from '@test/factories/diary';

import { generateEmail, SimulatedDevice } from './SimulatedDevice';

const SEED = Number(process.env.SYNC_SEED ?? 20270108);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 40);
const RECORD_IDS = [createId(), createId()];
const START_TIME = Date.UTC(2027, 0, 8);

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'delete',
    'sync',
    'sync',
    'loseRequest',
    'loseResponse',
    'losePull',
    'editDuringPush',
    'repeatOldPush',
  ),
  deviceIndex: fc.nat(2),
  recordId: fc.constantFrom(...RECORD_IDS),
  pushIndex: fc.nat(),
  elapsedMs: fc.nat(2),
});
const clockSkewsArbitrary = fc.array(fc.constantFrom(0, 1, -3_600_000, 86_400_000), {
  minLength: 3,
  maxLength: 3,
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

class Simulation {
  /** Titles that were saved, and that no user has since replaced or deleted while seeing them. */
  readonly expectedTitles = new Set<string>();
  private readonly sentPushes: (() => ReturnType<SyncApi['pushRows']>)[] = [];
  private time = START_TIME;

  constructor(
    private readonly devices: SimulatedDevice[],
    private readonly clockSkews: number[],
  ) {}

  async applyOperation(operation: Operation) {
    this.time += operation.elapsedMs;
    if (operation.kind === 'edit' || operation.kind === 'delete')
      return this.writeRecord(operation);
    if (operation.kind === 'repeatOldPush') {
      return this.sentPushes[operation.pushIndex % this.sentPushes.length]?.();
    }
    const device = this.devices[operation.deviceIndex]!;
    return device.runSync(this.createFaultyApi(device.api, operation)).catch((error) => {
      if (error.code !== 'injected') throw error;
    });
  }

  private async writeRecord({ kind, deviceIndex, recordId }: Operation) {
    const { store } = this.devices[deviceIndex]!;
    const previous = await getRecord(store, 'treatments', recordId);
    const content = kind === 'delete' ? null : buildTreatment({ title: createId() });
    if (previous) this.expectedTitles.delete(previous.title);
    if (content) this.expectedTitles.add(content.title);

    const clock = jest
      .spyOn(Date, 'now')
      .mockReturnValue(this.time + this.clockSkews[deviceIndex]!);
    await saveRecord(store, 'treatments', recordId, content);
    clock.mockRestore();
  }

  private createFaultyApi(api: SyncApi, operation: Operation): SyncApi {
    const throwIfKind = (kind: Operation['kind']) => {
      if (operation.kind === kind) throw new ApiError('injected', kind);
    };
    return {
      ...api,
      pushRows: async (patientId, rows) => {
        this.sentPushes.push(() => api.pushRows(patientId, rows));
        throwIfKind('loseRequest');
        const response = await api.pushRows(patientId, rows);
        throwIfKind('loseResponse');
        if (operation.kind === 'editDuringPush') await this.writeRecord(operation);
        return response;
      },
      pullRows: async (patientId, since) => {
        throwIfKind('losePull');
        return api.pullRows(patientId, since);
      },
    };
  }
}

async function readState(device: SimulatedDevice) {
  return {
    treatments: await device.listRecords('treatments'),
    copies: await device.listRecords('conflictCopies'),
    unsyncedRows: await listUnsyncedRows(device.store.db),
  };
}

it(
  'converges on three devices without losing a saved value',
  async () => {
    const operationsArbitrary = fc.array(operationArbitrary, { minLength: 15, maxLength: 40 });
    const property = fc.asyncProperty(
      operationsArbitrary,
      clockSkewsArbitrary,
      async (operations, clockSkews) => {
        const email = generateEmail();
        const devices = [];
        while (devices.length < clockSkews.length)
          devices.push(await SimulatedDevice.signIn(email));
        const simulation = new Simulation(devices, clockSkews);

        for (const operation of operations) await simulation.applyOperation(operation);
        for (const device of [...devices, ...devices]) await device.runSync();

        const [state, ...otherStates] = await Promise.all(devices.map(readState));
        const titles = [
          ...state!.treatments.map((treatment) => treatment.title),
          ...state!.copies.map((copy) => copy.recordContent?.title),
        ];
        expect(otherStates).toEqual([state, state]);
        expect(state!.unsyncedRows).toEqual([]);
        expect(titles).toEqual(expect.arrayContaining([...simulation.expectedTitles]));
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  RUN_COUNT * 15_000,
);
