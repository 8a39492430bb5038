import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder } from '../imageEncoder';

/** The library applies the EXIF orientation as it decodes, and writes only pixels. */
export const imageEncoder: ImageEncoder = {
  async encodeJpeg(sourceUri, { maxEdgePixels, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    // A decoded photo takes tens of megabytes, so it is not left to the garbage collector.
    const nativeObjects: { release(): void }[] = [context];
    try {
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxEdgePixels) {
        const longerEdge = image.width > image.height ? 'width' : 'height';
        image = await context.resize({ [longerEdge]: maxEdgePixels }).renderAsync();
        nativeObjects.push(image);
      }
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
