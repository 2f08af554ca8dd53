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
      file.write(content);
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
