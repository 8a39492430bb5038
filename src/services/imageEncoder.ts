export interface JpegSettings {
  /** A larger image is scaled down until its longer edge has this many pixels. */
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageEncoder {
  /** Resolves to the URI of a temporary JPEG that is upright and has none of the source's metadata. */
  encodeJpeg(sourceUri: string, settings: JpegSettings): Promise<string>;
}
