export function DriveSection(): null {
  return null;
}
