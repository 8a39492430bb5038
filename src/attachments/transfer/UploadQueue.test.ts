import { onlineManager } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { ApiError } from '@/api/errors';
import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';

import { UploadQueue, useUploadStatuses } from './UploadQueue';

let fixture: TreatmentFixture;
let api: TreatmentFixture['services']['attachmentApi'];
let queue: UploadQueue;

beforeEach(async () => {
  fixture = await createTreatmentFixture();
  api = fixture.services.attachmentApi;
  queue = new UploadQueue(fixture.context);
  await fixture.importPdf();
  await fixture.markRowsSynced();
  onlineManager.setOnline(true);
  jest.useFakeTimers();
});

afterEach(() => {
  queue.stop();
  jest.useRealTimers();
});

const createError = (code: string) => new ApiError(code, `Mocked failure: code=${code}`);
const listUploadStates = async () =>
  (await fixture.listAttachments()).map((row) => row.uploadState);

it('uploads only the files whose rows have synced', async () => {
  await fixture.importPdf();

  await queue.processUploads();

  expect(await listUploadStates()).toEqual(['uploaded', 'pending']);
});

it('sends nothing while offline', async () => {
  onlineManager.setOnline(false);

  await queue.processUploads();

  expect(api.startUpload).not.toHaveBeenCalled();
});

it('does not send a file that the server already has', async () => {
  api.startUpload.mockResolvedValue('uploaded');

  await queue.processUploads();

  expect(api.uploadContent).not.toHaveBeenCalled();
  expect(await listUploadStates()).toEqual(['uploaded']);
});

it('continues past a file that fails', async () => {
  await fixture.importPdf();
  await fixture.markRowsSynced();
  api.uploadContent.mockRejectedValueOnce(createError('checksum_mismatch'));

  await queue.processUploads();

  expect(await listUploadStates()).toEqual(['pending', 'uploaded']);
});

it('retries a failed upload by itself', async () => {
  api.uploadContent.mockRejectedValueOnce(createError('network'));
  await queue.processUploads();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await listUploadStates()).toEqual(['uploaded']);
});

it('backs off to 10 attempts in the first hour', async () => {
  api.uploadContent.mockRejectedValue(createError('storage_full'));
  await queue.processUploads();

  await jest.advanceTimersByTimeAsync(millisecondsInHour);

  expect(api.uploadContent).toHaveBeenCalledTimes(10);
});

it('does not retry a file that the server will always refuse', async () => {
  api.uploadContent.mockRejectedValue(createError('file_type_mismatch'));
  await queue.processUploads();

  await jest.advanceTimersByTimeAsync(millisecondsInHour);

  expect(api.uploadContent).toHaveBeenCalledTimes(1);
});

it('reports a pending file that this phone lacks as on another device', async () => {
  const { id } = await fixture.addRemoteFile({ uploadState: 'pending' });
  await fixture.markRowsSynced();

  await queue.processUploads();

  expect(useUploadStatuses.getState()[id]).toEqual({ state: 'onOtherDevice' });
});

it('sends no file after it has been stopped', async () => {
  api.startUpload.mockImplementation(async () => {
    queue.stop();
    return 'pending';
  });

  await queue.processUploads();

  expect(api.uploadContent).not.toHaveBeenCalled();
});
