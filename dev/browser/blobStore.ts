/** Blobs in the browser's Cache Storage, where they survive a reload as files survive a restart. */

const openCache = () => caches.open('linnet-files');

export async function readBlob(path: string): Promise<Blob | null> {
  const response = await (await openCache()).match(`/${path}`);
  return response ? response.blob() : null;
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await (await openCache()).put(`/${path}`, new Response(blob));
}

export async function deleteBlobs(pathPrefix: string): Promise<void> {
  const cache = await openCache();
  for (const request of await cache.keys()) {
    if (new URL(request.url).pathname.startsWith(`/${pathPrefix}`)) await cache.delete(request);
  }
}
