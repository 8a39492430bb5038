import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';
import { buildPdfBytes, PDF_BYTES } from '@test/factories/attachments';

import { MEGABYTE } from '../limits';
import { importFiles } from './importFiles';
import { readAttachment } from './localFiles';

let fixture: TreatmentFixture;

beforeEach(async () => {
  fixture = await createTreatmentFixture();
});

describe('a PDF', () => {
  it('stays separate from another that is also named letter.pdf', async () => {
    await fixture.importPdf('letter.pdf', buildPdfBytes(10));
    await fixture.importPdf('letter.pdf', buildPdfBytes(20));

    const attachments = await fixture.listAttachments();
    const files = await Promise.all(attachments.map((row) => readAttachment(fixture.context, row)));
    expect(files).toEqual([buildPdfBytes(10), buildPdfBytes(20)]);
  });

  it.each([
    ['Clinic_letter.PDF', 'Clinic letter'],
    [' scan\u0000\n report%202.pdf ', 'scan report 2'],
    ['Zoe\u0308.pdf', 'Zoë'],
    ['.pdf', expect.stringMatching(/^PDF, /)],
    [`${'🙂'.repeat(300)}.pdf`, '🙂'.repeat(90)],
  ])('takes a valid title from its name (%#)', async (name, title) => {
    await fixture.importPdf(name);

    expect(await fixture.listAttachments()).toMatchObject([{ title }]);
  });

  it('is accepted at exactly 20 MB', async () => {
    const result = await fixture.importPdf('scan.pdf', buildPdfBytes(20 * MEGABYTE));

    expect(result.addedCount).toBe(1);
  });

  it.each([
    ['is empty', new Uint8Array()],
    ['is not a PDF inside', new Uint8Array(100)],
    ['is 20.1 MB. A PDF can be up to 20 MB', buildPdfBytes(20 * MEGABYTE + 1)],
  ])('is refused with the reason "%s"', async (reason, bytes) => {
    const { refusals } = await fixture.importPdf('scan.pdf', bytes);

    expect(refusals.join().replace(/\s/g, ' ')).toContain(`“scan.pdf” ${reason}`);
    expect(await fixture.listAttachments()).toEqual([]);
  });

  it('leaves no row if the phone is full', async () => {
    fixture.services.fileStorage.isFull = true;

    const { refusals } = await fixture.importPdf();

    expect(refusals).toEqual([expect.stringContaining('short of space')]);
    expect(await fixture.listAttachments()).toEqual([]);
  });
});

describe('several files', () => {
  function importPdfs(...contents: (typeof PDF_BYTES)[]) {
    const files = contents.map((bytes) => fixture.createPickedFile('letter.pdf', bytes));
    return importFiles(fixture.context, fixture.parent, 'pdf', files);
  }

  it('are added even if one is refused', async () => {
    const result = await importPdfs(PDF_BYTES, new Uint8Array(), PDF_BYTES);

    expect(result).toMatchObject({ addedCount: 2, refusals: [expect.any(String)] });
  });

  it('are added until the record has ten', async () => {
    await fixture.addRemoteFiles(9);

    const result = await importPdfs(PDF_BYTES, PDF_BYTES);

    expect(result).toMatchObject({ addedCount: 1, hasReachedLimit: true });
  });
});

describe('an image', () => {
  /** Imports an image that successive encodings reduce to encodedSizes. */
  function importImage(...encodedSizes: number[]) {
    const { fileStorage, imageEncoder } = fixture.services;
    for (const size of encodedSizes) {
      imageEncoder.encodeJpeg.mockImplementationOnce(async () =>
        fileStorage.addTemporaryFile(new Uint8Array(size)),
      );
    }
    const file = fixture.createPickedFile('photo.jpg', new Uint8Array(500));
    return importFiles(fixture.context, fixture.parent, 'image', [file]);
  }

  it('is re-encoded even if it is small', async () => {
    await importImage(700);

    expect(await fixture.listAttachments()).toMatchObject([{ sizeBytes: 700 }]);
  });

  it('is encoded again until it is at most 2 MB', async () => {
    await importImage(3 * MEGABYTE, 2 * MEGABYTE + 1, 2 * MEGABYTE);

    expect(await fixture.listAttachments()).toMatchObject([{ sizeBytes: 2 * MEGABYTE }]);
  });

  it('loses quality before it loses pixels', async () => {
    await importImage(3 * MEGABYTE, MEGABYTE);

    const { calls } = fixture.services.imageEncoder.encodeJpeg.mock;
    expect(calls.map(([, settings]) => settings)).toEqual([
      { maxEdgePixels: 2_560, quality: 0.8 },
      { maxEdgePixels: 2_560, quality: 0.6 },
    ]);
  });

  it('leaves no copy in the cache', async () => {
    await importImage(3 * MEGABYTE, MEGABYTE);

    expect(fixture.services.fileStorage.cache.size).toBe(0);
  });

  it('is refused if it cannot be decoded', async () => {
    fixture.services.imageEncoder.encodeJpeg.mockRejectedValue(new Error('Invalid image'));

    const { refusals } = await importImage();

    expect(refusals).toEqual([expect.stringContaining('is not a picture')]);
  });
});
