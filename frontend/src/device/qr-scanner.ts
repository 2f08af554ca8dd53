/** A square camera view. It requests camera permission when it mounts and explains a refusal itself. */
export interface QrScannerProps {
  /** Called at most once per mount, with the text of the first QR code. */
  onScan: (text: string) => void;
}
