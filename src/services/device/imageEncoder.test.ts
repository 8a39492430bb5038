import { ImageManipulator } from 'expo-image-manipulator';

import { imageEncoder } from './imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const image = {
  saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///encoded.jpg' }),
  release: jest.fn(),
};
const context = { resize: jest.fn().mockReturnThis(), renderAsync: jest.fn(), release: jest.fn() };

function encodeImage(width: number, height: number) {
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  context.renderAsync.mockResolvedValue({ ...image, width, height });
  return imageEncoder.encodeJpeg('file:///photo.heic', { maxEdgePixels: 2_000, quality: 0.8 });
}

it.each([
  [4_000, 3_000, { width: 2_000 }],
  [3_000, 4_000, { height: 2_000 }],
])('scales %d×%d to %j', async (width, height, expected) => {
  await encodeImage(width, height);

  expect(context.resize).toHaveBeenCalledWith(expected);
});

it('saves a small image as a new JPEG without enlarging it', async () => {
  expect(await encodeImage(800, 600)).toBe('file:///encoded.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(context.resize).not.toHaveBeenCalled();
});

it('releases the decoded image if saving fails', async () => {
  image.saveAsync.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(encodeImage(800, 600)).rejects.toThrow('No space');

  expect(image.release).toHaveBeenCalledTimes(1);
});
