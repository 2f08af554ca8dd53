import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { ScanKind } from '@roadtally/domain/scan/extraction';

export interface OdometerRequest {
  returnTo: 'StartShift' | 'EndShift';
  lastOdometer: number | null;
  unit: DistanceUnit;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /**
       * With `odometerRequest`, the reading returns to that form as its `scannedReading` parameter.
       * With `replacedDraft`, the new photo replaces that draft.
       */
      Scan: { odometerRequest?: OdometerRequest; replacedDraft?: { id: string; kind: ScanKind } } | undefined;
      ScanReview: { draftId: string; odometerRequest?: OdometerRequest };
    }
  }
}
