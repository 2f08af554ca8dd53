import type { FileDirectory, Files } from '@/device/files';

/** Each directory is a Cache Storage cache, which persists across reloads. */
function getDirectory(directoryName: string): FileDirectory {
  async function storeBlob(fileName: string, blob: Blob): Promise<void> {
    await (await caches.open(directoryName)).put(`/${fileName}`, new Response(blob));
  }

  async function findBlob(fileName: string): Promise<Blob | null> {
    return (await caches.match(`/${fileName}`, { cacheName: directoryName }))?.blob() ?? null;
  }

  async function findCache(): Promise<Cache | null> {
    return (await caches.has(directoryName)) ? caches.open(directoryName) : null;
  }

  return {
    importFile: async (sourceUri, fileName) => storeBlob(fileName, await (await fetch(sourceUri)).blob()),
    writeFile: (fileName, content) => storeBlob(fileName, new Blob([content])),
    getFileUri: async (fileName) => {
      const blob = await findBlob(fileName);
      return blob === null ? null : URL.createObjectURL(blob);
    },
    getFormFile: findBlob,
    listFileNames: async () => {
      const requests = (await (await findCache())?.keys()) ?? [];
      return requests.map((request) => decodeURIComponent(new URL(request.url).pathname.slice(1)));
    },
    removeFile: async (fileName) => void (await (await findCache())?.delete(`/${fileName}`)),
    removeAllFiles: async () => void (await caches.delete(directoryName)),
  };
}

export const browserFiles: Files = { getDirectory, removeTemporaryFile: async (uri) => URL.revokeObjectURL(uri) };
