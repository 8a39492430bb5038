import { toFileName } from './fileNames';

it.each([
  ['Scan report', 'Scan report.pdf'],
  ['../../Zoë: 1/2?', 'Zoë. 1 2.pdf'],
  ['...', 'file.pdf'],
])('turns the title %j into the file name %j', (title, expected) => {
  expect(toFileName({ title, mimeType: 'application/pdf' })).toBe(expected);
});

it('keeps a file name within 255 bytes', () => {
  const fileName = toFileName({ title: '🙂'.repeat(100), mimeType: 'audio/webm' });

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
