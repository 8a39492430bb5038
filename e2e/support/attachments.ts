import { buffer } from 'node:stream/consumers';

import { expect, type Page } from '@playwright/test';

import { fillField, openTab, pressButton } from './actions';

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

// An APP1 segment: "Exif", a TIFF header, Orientation = 6, and a GPS directory with a latitude.
const EXIF_SEGMENT = [
  'ffe1 0064 457869660000 4d4d002a00000008',
  '0002 011200030000000100060000 882500040000000100000026 00000000',
  '0002 00010002000000024e000000 000200050000000300000044 00000000',
  '0000003500000001 0000003000000001 0000000000000001',
].join('');

export function buildPdf(name: string): FilePayload {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(`%PDF-1.4\n% ${name}\n%%EOF\n`) };
}

/** A noisy 4000×3000 JPEG with a location. Its left edge is red, and is the top when upright. */
export async function buildRotatedPhoto(page: Page): Promise<FilePayload> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d')!;
    const image = context.createImageData(canvas.width, canvas.height);
    for (let offset = 0; offset < image.data.length; offset += 4) {
      image.data.fill(180 + 56 * Math.random(), offset, offset + 3);
      image.data[offset + 3] = 255;
    }
    context.putImageData(image, 0, 0);
    context.fillStyle = 'red';
    context.fillRect(0, 0, 200, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.95);
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  const exif = Buffer.from(EXIF_SEGMENT.replaceAll(' ', ''), 'hex');
  const segments = [jpeg.subarray(0, 2), exif, jpeg.subarray(2)];
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.concat(segments) };
}

export async function chooseFiles(page: Page, buttonName: string, files: FilePayload[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

/** The preview's share sheet downloads the file. */
export async function readSharedFile(page: Page, buttonName: string | RegExp) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return buffer(await (await download).createReadStream());
}

export async function openNewAppointment(page: Page) {
  await openTab(page, 'Diary');
  await openTab(page, 'Appointments');
  await pressButton(page, 'Add');
  await fillField(page, 'What is it for?', 'MRI results');
  await pressButton(page, 'Save');
  await pressButton(page, /MRI results/);
  await expect(page.getByRole('heading', { name: 'MRI results' })).toBeVisible();
}
