import { createRecord } from '@test/createRecord';
import { createStore } from '@test/createStore';
import { buildAppointment } from '@test/factories/diary';

import { filterSuggestions, listRecentValues } from './suggestions';

const LOCATIONS = ['Hôpital Nord', 'Neuro-oncology clinic', 'GP surgery', 'Imaging'];

it('lists each value once, latest first, in its latest spelling', async () => {
  const store = await createStore();
  for (const [startsAt, location] of ['gp surgery', 'Imaging', null, 'GP surgery'].entries()) {
    await createRecord(store, 'appointments', buildAppointment({ startsAt, location }));
  }

  expect(await listRecentValues(store, 'location')).toEqual(['GP surgery', 'Imaging']);
});

it.each([
  ['', LOCATIONS.slice(0, 3)],
  ['HOPI', ['Hôpital Nord']],
  [' clinic onc', ['Neuro-oncology clinic']],
  ['Imaging ', []],
  ['Ward', []],
])('filters by the text %j', (text, expected) => {
  expect(filterSuggestions(LOCATIONS, text)).toEqual(expected);
});
