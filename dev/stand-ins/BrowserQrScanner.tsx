export function BrowserQrScanner(): null {
  return null;
}
