import type { DistanceUnit } from '@roadtally/domain/records/fields';

export interface OdometerRequest {
  returnTo: 'StartShift' | 'EndShift';
  lastOdometer: number | null;
  unit: DistanceUnit;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `odometerRequest`, the reading returns to that form as its `scannedReading` parameter. */
      Scan: { odometerRequest: OdometerRequest } | undefined;
    }
  }
}
