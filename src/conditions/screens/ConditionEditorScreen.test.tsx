import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { createId } from '@/db/ids';
import { saveRecord } from '@/db/records';
import { createFakeConditionSearch } from '@dev/fakes/conditionSearch';
import { buildCondition } from '@test/factories/conditions';
import {
  createPatientDevice,
  fillField,
  pickDate,
  pressControl,
  renderApp,
  type TestDevice,
} from '@test/renderApp';

import { listConditions } from '../repository';

let device: TestDevice;
let searchSpy: jest.SpyInstance;

beforeEach(async () => {
  device = await createPatientDevice();
  searchSpy = jest.spyOn(device.services.conditionSearch, 'searchConditions');
});

afterEach(() => act(() => onlineManager.setOnline(true)));

async function saveCondition() {
  await pressControl('Save');
  await screen.findByText('Saved');
  return listConditions(device.store);
}

describe('a new condition', () => {
  beforeEach(() => renderApp(device, '/conditions/new'));

  it('shows a match’s everyday label, code and official title', async () => {
    await fillField('Condition', 'hypertension');

    expect(await screen.findByText('High blood pressure')).toBeVisible();
    expect(screen.getByText('I10')).toBeVisible();
    expect(screen.getByText('Essential (primary) hypertension')).toBeVisible();
  });

  it('shows a tumour type without the title of its site code', async () => {
    await fillField('Condition', 'meningioma');

    expect(await screen.findByText('Meningioma')).toBeVisible();
    expect(screen.queryByText(/neoplasm/)).toBeNull();
  });

  it('saves the chosen match with its code, date and notes', async () => {
    await fillField('Condition', 'epil');
    await pressControl(/^Epilepsy/);
    await pickDate(/^When it started/, '2019-06-10');
    await fillField('Notes', 'Mostly at night');

    expect(await saveCondition()).toMatchObject([
      { label: 'Epilepsy', code: 'G40.909', since: '2019-06-10', notes: 'Mostly at night' },
    ]);
  });

  it('offers manual entry beside matches', async () => {
    await fillField('Condition', ' blood pressure ');
    await screen.findByText('High blood pressure');

    await pressControl(/^Keep “blood pressure”/);

    expect(await saveCondition()).toMatchObject([{ label: 'blood pressure', code: null }]);
  });

  it('says when nothing matches', async () => {
    await fillField('Condition', 'Collywobbles');

    expect(await screen.findByText(/^We found nothing by that name/)).toBeVisible();
  });

  it('saves typed text offline, without searching', async () => {
    act(() => onlineManager.setOnline(false));

    await fillField('Condition', 'Epilepsy');
    await screen.findByText('Needs internet');

    expect(await saveCondition()).toMatchObject([{ label: 'Epilepsy', code: null }]);
    expect(searchSpy).not.toHaveBeenCalled();
  });

  it('searches once the connection returns', async () => {
    act(() => onlineManager.setOnline(false));
    await fillField('Condition', 'epil');
    await screen.findByText('Needs internet');

    act(() => onlineManager.setOnline(true));

    expect(await screen.findByText('Epilepsy')).toBeVisible();
  });

  it.each(['network', 'service_unavailable'])('retries after a %s error', async (code) => {
    searchSpy.mockRejectedValueOnce(new ApiError(code, 'Mocked failure'));
    await fillField('Condition', 'epil');

    await pressControl('Retry');

    expect(await screen.findByText('Epilepsy')).toBeVisible();
  });

  it('saves typed text while a search is pending', async () => {
    searchSpy.mockReturnValue(new Promise(() => {}));

    await fillField('Condition', 'Bad knee');

    expect(await saveCondition()).toMatchObject([{ label: 'Bad knee' }]);
  });

  it('searches for only the first 200 characters', async () => {
    await fillField('Condition', 'x'.repeat(300));
    await screen.findByText(/^We found nothing/);

    expect(searchSpy.mock.lastCall[0].query).toHaveLength(200);
  });

  it('requires a name', async () => {
    await fillField('Condition', '  ');

    await pressControl('Save');

    expect(await screen.findByText('Please fill this in.')).toBeVisible();
  });

  it('refuses a start date in the future', async () => {
    await fillField('Condition', 'Asthma');
    await pickDate(/^When it started/, '2999-01-01');

    await pressControl('Save');

    expect(await screen.findByText(/^That day has not come yet/)).toBeVisible();
  });

  it('restores an unsaved choice after a restart', async () => {
    await fillField('Condition', 'epil');
    await pressControl(/^Epilepsy/);
    await screen.findByText('Code G40.909');
    screen.unmount();

    await renderApp(device, '/conditions');
    await pressControl('Continue');

    expect(await saveCondition()).toMatchObject([{ label: 'Epilepsy', code: 'G40.909' }]);
  });
});

it('shows the matches after the fourth on request', async () => {
  device.services.conditionSearch = createFakeConditionSearch(
    [1, 2, 3, 4, 5].map((stage) => {
      const title = `Chronic kidney disease, stage ${stage}`;
      return { code: `N18.${stage}`, label: title, title, tumourType: null };
    }),
  );
  await renderApp(device, '/conditions/new');
  await fillField('Condition', 'kidney');

  await pressControl('Show all 5 matches');

  expect(screen.getByText('Chronic kidney disease, stage 5')).toBeVisible();
});

describe('with a saved condition', () => {
  const conditionId = createId();

  beforeEach(() => saveRecord(device.store, 'conditions', conditionId, buildCondition()));

  it('keeps the code when the notes change', async () => {
    await renderApp(device, `/conditions/${conditionId}/edit`);

    await fillField('Notes', 'Well controlled');

    expect(await saveCondition()).toMatchObject([{ code: 'G40.909', notes: 'Well controlled' }]);
  });

  it('clears the code when the name is typed over', async () => {
    await renderApp(device, `/conditions/${conditionId}/edit`);

    await fillField('Condition', 'Funny turns');

    expect(await saveCondition()).toMatchObject([{ label: 'Funny turns', code: null }]);
  });

  it('deletes it after confirmation', async () => {
    await renderApp(device, `/conditions/${conditionId}/edit`);

    await pressControl('Delete');
    await screen.findByText('Delete this condition?');
    await pressControl('Delete');
    await screen.findByText('Deleted');

    expect(await listConditions(device.store)).toEqual([]);
  });

  it('says when a new condition has the same name', async () => {
    await renderApp(device, '/conditions/new');

    await fillField('Condition', 'epilepsy ');

    expect(await screen.findByText('Epilepsy is already on your list.')).toBeVisible();
  });
});
