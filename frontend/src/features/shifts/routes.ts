export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** An odometer scan supplies `scannedReading`. */
      StartShift: { scannedReading?: number } | undefined;
      EndShift: { shiftId: string; scannedReading?: number };
      SwitchToOdometer: { shiftId: string };
      ShiftSummary: { shiftId: string };
      ShiftDetail: { shiftId: string };
      /** Without parameters, it adds a past shift. */
      ShiftEditor: { shiftId: string } | undefined;
    }
  }
}
