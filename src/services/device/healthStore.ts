import type { HealthStore } from '../healthStore';

export const healthStore: HealthStore = {};
