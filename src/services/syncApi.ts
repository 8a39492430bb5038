import type { People, PullResponse, PushResponse, SyncRow } from '@/api/generated/types.gen';

/** Methods reject with an ApiError. */
export interface SyncApi {
  pushRows(patientId: string, rows: SyncRow[]): Promise<PushResponse>;
  pullRows(patientId: string, since: number): Promise<PullResponse>;
  listPeople(): Promise<People>;
  /** Calls onChange on each connection and each remote change. Returns the unsubscribe function. */
  subscribeToChanges(token: string, onChange: () => void): () => void;
}
