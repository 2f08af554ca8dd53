export interface SharedFile {
  uri: string;
  /** The name that the recipient sees. It must not contain a path separator. */
  fileName: string;
  mime: 'application/pdf' | 'application/json' | 'text/csv';
}

export interface Sharing {
  /** Opens the share sheet. Also resolves when the user cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
}
