export interface SharedFile {
  uri: string;
  fileName: string;
  mime: 'application/pdf' | 'application/json' | 'text/csv';
}

export interface Sharing {
  /** Opens the share sheet. Also resolves when the user cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
}
