import type { HealthStore } from '../../healthStore';

/** Defined in index.ios.ts and index.android.ts, so that a bundle holds only its own library. */
export declare const healthStore: HealthStore;
