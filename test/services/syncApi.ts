import { ApiError } from '@/api/errors';
import type { People, SyncRow } from '@/api/generated/types.gen';
import type { SyncApi } from '@/services/syncApi';

/** Accepts every row and returns it on the next pull. Merging is tested on the real server. */
export class FakeSyncApi implements SyncApi {
  /** While set, every request fails with this API error code. */
  errorCode: string | null = null;
  people: People = { patients: [], carers: [] };
  readonly log: { patientId: string; row: SyncRow }[] = [];

  pushRows: SyncApi['pushRows'] = async (patientId, rows) => {
    this.throwIfFailing();
    this.log.push(...rows.map((row) => ({ patientId, row })));
    return { rejections: [], conflictCopies: [] };
  };

  async pullRows(patientId: string, since: number) {
    this.throwIfFailing();
    const entries = this.log.slice(since).filter((entry) => entry.patientId === patientId);
    const cursor = this.log.length;
    return {
      rows: entries.map(({ row }) => row),
      cursor,
      latestRevision: cursor,
      epoch: 'epoch',
      grantVersion: 0,
    };
  }

  async listPeople() {
    this.throwIfFailing();
    return this.people;
  }

  subscribeToChanges() {
    return () => {};
  }

  private throwIfFailing() {
    if (this.errorCode) throw new ApiError(this.errorCode, `Fake failure: code=${this.errorCode}`);
  }
}
