import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/** `userId` and `fileId` must be validated UUIDs. Removing a missing file succeeds. */
export interface MediaStore {
  writeFile: (userId: string, fileId: string, content: Buffer) => Promise<void>;
  readFile: (userId: string, fileId: string) => Promise<Buffer>;
  removeFile: (userId: string, fileId: string) => Promise<void>;
  removeAllFiles: (userId: string) => Promise<void>;
}

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  return {
    writeFile: async (userId, fileId, content) => {
      const directory = join(rootDirectory, userId);
      await mkdir(directory, { recursive: true, mode: 0o700 });
      // Renaming is atomic, so a reader never sees a partial file.
      const temporaryPath = join(directory, `${randomUUID()}.tmp`);
      try {
        await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
        await rename(temporaryPath, join(directory, fileId));
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    readFile: (userId, fileId) => readFile(join(rootDirectory, userId, fileId)),
    removeFile: (userId, fileId) => rm(join(rootDirectory, userId, fileId), { force: true }),
    removeAllFiles: (userId) => rm(join(rootDirectory, userId), { recursive: true, force: true }),
  };
}
