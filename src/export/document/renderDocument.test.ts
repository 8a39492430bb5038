import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { carers } from '@/db/schema/people';
import type { Store } from '@/db/store';
import { createRecord } from '@test/createRecord';
import { createStore } from '@test/createStore';
import { buildAttachment } from '@test/factories/attachments';
import { buildCondition } from '@test/factories/conditions';
import { buildAppointment, buildQuestion, buildTreatment } from '@test/factories/diary';
import { buildDoseLog, buildMedication, buildPhase } from '@test/factories/medications';
import { buildProfile } from '@test/factories/profiles';
import { buildEntry, buildTracker } from '@test/factories/trackers';

import { renderDocument } from './renderDocument';

let store: Store;

beforeEach(async () => {
  store = await createStore();
  await saveRecord(store, 'profiles', store.accountId, buildProfile());
});

/** Returns the text that a reader sees. Unescaped markup would be absent from it. */
async function readDocumentText() {
  return (await renderDocument(store))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
}

it('shows markup and non-Latin text as typed, in every field', async () => {
  const typedTexts: string[] = [];
  function fillFields<Field extends string>(...fields: Field[]) {
    const entries = fields.map((field) => {
      typedTexts.push(
        `<img src="x"> &#60; {{name}} $t(ok) 李明 مريم Олена 🧠 ${field} ${typedTexts.length}.`,
      );
      return [field, typedTexts.at(-1)];
    });
    return Object.fromEntries(entries) as Record<Field, string>;
  }
  const profileFields = fillFields(
    'displayName',
    'diagnosisText',
    'careTeamName',
    'careTeamPhone',
    'allergies',
    'seizurePlan',
  );
  await saveRecord(store, 'profiles', store.accountId, buildProfile(profileFields));
  await createRecord(store, 'conditions', buildCondition(fillFields('label', 'notes')));
  const parentId = await createRecord(
    store,
    'treatments',
    buildTreatment(fillFields('title', 'notes')),
  );
  await createRecord(store, 'attachments', buildAttachment(parentId, fillFields('title')));
  await createRecord(
    store,
    'appointments',
    buildAppointment(fillFields('title', 'location', 'clinician', 'notes')),
  );
  await createRecord(store, 'questions', buildQuestion(fillFields('text', 'answer')));
  const phases = [buildPhase(fillFields('dose'))];
  await createRecord(
    store,
    'medications',
    buildMedication({ phases, ...fillFields('name', 'instructions') }),
  );
  await createRecord(store, 'trackers', buildTracker(fillFields('name', 'lowLabel', 'highLabel')));
  const trackerId = await createRecord(store, 'trackers', buildTracker({ type: 'choice' }));
  await createRecord(
    store,
    'entries',
    buildEntry(trackerId, { value: null, ...fillFields('choice', 'note') }),
  );

  const text = await readDocumentText();

  expect(typedTexts.filter((typedText) => !text.includes(typedText))).toEqual([]);
});

it('lists treatments from oldest to newest', async () => {
  await createRecord(
    store,
    'treatments',
    buildTreatment({ title: 'Later', startDate: '2027-02-01' }),
  );
  await createRecord(
    store,
    'treatments',
    buildTreatment({ title: 'Earlier', startDate: '2026-12-01' }),
  );

  expect(await readDocumentText()).toMatch(/Earlier.*Later/);
});

it('names the record that a file belongs to', async () => {
  const treatmentId = await createRecord(store, 'treatments', buildTreatment({ title: 'Biopsy' }));
  await createRecord(store, 'attachments', buildAttachment(treatmentId));

  expect(await readDocumentText()).toContain('From Biopsy');
});

it('counts each month’s taken and skipped doses', async () => {
  const medicationId = await createRecord(store, 'medications', buildMedication());
  for (const [scheduledDate, status] of [
    ['2027-03-01', 'taken'],
    ['2027-03-31', 'skipped'],
    ['2027-04-01', 'taken'],
  ] as const) {
    await createRecord(store, 'doseLogs', buildDoseLog(medicationId, { scheduledDate, status }));
  }

  expect(await readDocumentText()).toContain('March 2027: 1 taken · 1 skipped April 2027: 1 taken');
});

it('describes a seizure and names the carer who added it', async () => {
  const carer = { id: createId(), displayName: 'Alex' };
  await store.db.insert(carers).values(carer);
  const trackerId = await createRecord(
    store,
    'trackers',
    buildTracker({ builtIn: 'seizure', type: 'count' }),
  );
  const entry = buildEntry(trackerId, { seizureDurationSec: 90, witnessed: true });
  await createRecord({ ...store, accountId: carer.id }, 'entries', entry);

  expect(await readDocumentText()).toContain('1 min 30 s Witnessed · Added by Alex');
});

it('never combines the steps of two sources', async () => {
  const sample = { metric: 'steps', date: '2027-03-01' } as const;
  await createRecord(store, 'wearableSamples', { ...sample, source: 'fitbit', value: 4_100 });
  await createRecord(store, 'wearableSamples', { ...sample, source: 'healthstore', value: 4_200 });

  const averages = (await readDocumentText()).match(/\d,\d{3}/g);

  expect(averages?.sort()).toEqual(['4,100', '4,200']);
});

it('names the sections in which nothing is recorded', async () => {
  await createRecord(store, 'treatments', buildTreatment());

  expect(await readDocumentText()).toContain('Nothing recorded: Other conditions, Medications');
});
