export interface QrScannerProps {
  onScan: (text: string) => void;
}
