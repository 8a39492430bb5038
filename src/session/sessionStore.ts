import { create } from 'zustand';

import type { Database } from '@/db/database';

export interface Credentials {
  accountId: string;
  email: string;
  token: string;
}

export interface Account extends Credentials {
  database: Database;
  deviceId: string;
}

interface SessionState {
  account: Account | null;
  /** The server refused the token. The app keeps working locally until the user signs in again. */
  isExpired: boolean;
  /** The app lock hides the account's screens. */
  isLocked: boolean;
}

export const useSession = create<SessionState>(() => ({
  account: null,
  isExpired: false,
  isLocked: false,
}));
