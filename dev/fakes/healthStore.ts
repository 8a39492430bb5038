import type { HealthStore } from '@/services/healthStore';

export function createFakeHealthStore(): HealthStore {
  return {};
}
