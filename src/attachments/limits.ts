export const MEGABYTE = 1_048_576;

export const MAX_IMAGE_BYTES = 2 * MEGABYTE;
export const MAX_PDF_BYTES = 20 * MEGABYTE;
export const MAX_DOWNLOAD_CACHE_BYTES = 200 * MEGABYTE;

/** Only the phone applies this, so that files added on two offline phones all survive. */
export const MAX_ATTACHMENTS_PER_RECORD = 10;
