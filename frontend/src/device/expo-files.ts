import { Directory, File, Paths } from 'expo-file-system';

import type { FileDirectory, Files } from './files';

function removeIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function getDirectory(directoryName: string): FileDirectory {
  const directory = new Directory(Paths.document, directoryName);

  function prepareDestination(fileName: string): File {
    directory.create({ idempotent: true, intermediates: true });
    const file = new File(directory, fileName);
    removeIfExists(file);
    return file;
  }

  function findFileUri(fileName: string): string | null {
    const file = new File(directory, fileName);
    return file.exists ? file.uri : null;
  }

  return {
    importFile: async (sourceUri, fileName) => new File(sourceUri).copy(prepareDestination(fileName)),
    writeFile: async (fileName, content) => {
      const file = prepareDestination(fileName);
      file.create();
      try {
        file.write(content);
      } catch (error) {
        // A file truncated by a full disk would be mistaken for a completed download.
        removeIfExists(file);
        throw error;
      }
    },
    getFileUri: async (fileName) => findFileUri(fileName),
    getFormFile: async (fileName, mime) => {
      const uri = findFileUri(fileName);
      return uri === null ? null : { uri, name: fileName, type: mime };
    },
    listFileNames: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    removeFile: async (fileName) => removeIfExists(new File(directory, fileName)),
    removeAllFiles: async () => removeIfExists(directory),
  };
}

export const expoFiles: Files = { getDirectory, removeTemporaryFile: async (uri) => removeIfExists(new File(uri)) };
