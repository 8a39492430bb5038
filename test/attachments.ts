import { createHash } from 'node:crypto';

import type { AttachmentContent } from '@/api/generated/types.gen';
import type { FileContext } from '@/attachments/context';
import { importFiles } from '@/attachments/files/importFiles';
import { listAttachments } from '@/attachments/repository';
import { createId } from '@/db/ids';
import { getRecord, saveRecord } from '@/db/records';
import { attachments } from '@/db/schema/attachments';
import { useSession } from '@/session/sessionStore';

import { buildAttachment, PDF_BYTES } from './factories/attachments';
import { buildTreatment } from './factories/diary';
import { createPatientDevice, type TestDevice } from './renderApp';

export type TreatmentFixture = Awaited<ReturnType<typeof createTreatmentFixture>>;

/** A device with the treatment "Craniotomy", and functions that give it attachments. */
export async function createTreatmentFixture(device?: TestDevice) {
  const { services, store } = device ?? (await createPatientDevice());
  const context: FileContext = { ...useSession.getState().account!, services, onChange() {} };
  const parent = { ownerId: store.ownerId, parentType: 'treatment', parentId: createId() } as const;
  await saveRecord(store, 'treatments', parent.parentId, buildTreatment());

  function createPickedFile(name = 'letter.pdf', bytes = PDF_BYTES) {
    return { name, uri: services.fileStorage.addTemporaryFile(bytes) };
  }

  /** Adds a row whose file is on the server and not on this phone. */
  async function addRemoteFile(overrides: Partial<AttachmentContent> = {}) {
    const id = createId();
    const contentSha256 = createHash('sha256').update(PDF_BYTES).digest('hex');
    const fields = { contentSha256, uploadState: 'uploaded', ...overrides } as const;
    await saveRecord(store, 'attachments', id, buildAttachment(parent.parentId, fields));
    if (fields.uploadState === 'uploaded') services.attachmentApi.files.set(id, PDF_BYTES);
    return (await getRecord(store, 'attachments', id))!;
  }

  return {
    services,
    store,
    context,
    parent,
    path: `/treatments/${parent.parentId}`,
    createPickedFile,
    addRemoteFile,
    async addRemoteFiles(count: number) {
      for (let index = 0; index < count; index++) await addRemoteFile();
    },
    importPdf: (name?: string, bytes?: typeof PDF_BYTES) =>
      importFiles(context, parent, 'pdf', [createPickedFile(name, bytes)]),
    listAttachments: () => listAttachments(store, parent.parentId),
    markRowsSynced: () => store.db.update(attachments).set({ syncState: 'synced' }),
  };
}
