/** A file as a multipart part. React Native's FormData takes a URI descriptor in place of a Blob. */
export type FormFile = Blob | { uri: string; name: string; type: string };

/** A persistent directory. Callers store file names only, because iOS changes absolute paths on update. */
export interface FileDirectory {
  /** Copies a temporary file in, replacing any file of that name. */
  importFile: (sourceUri: string, fileName: string) => Promise<void>;
  writeFile: (fileName: string, content: string | Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Returns null when the file does not exist. */
  getFileUri: (fileName: string) => Promise<string | null>;
  /** Returns null when the file does not exist. */
  getFormFile: (fileName: string, mime: string) => Promise<FormFile | null>;
  listFileNames: () => Promise<string[]>;
  removeFile: (fileName: string) => Promise<void>;
  removeAllFiles: () => Promise<void>;
}

export interface Files {
  getDirectory: (directoryName: string) => FileDirectory;
  /** Removes a cache file produced by the camera, image manipulator or printer. */
  removeTemporaryFile: (uri: string) => Promise<void>;
}
