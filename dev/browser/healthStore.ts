import { createFakeHealthStore } from '../fakes/healthStore';

// Set this localStorage key to fields of FakeHealthStoreState, such as {"permittedMetrics": []}.
const STATE_KEY = 'healthStore';

export const healthStore = createFakeHealthStore(
  JSON.parse(localStorage.getItem(STATE_KEY) ?? '{}'),
);
