import './routes';

import type { ScreenMap } from '@/navigation/routes';

import { NewReportScreen } from './screens/NewReportScreen';
import { ReportDetailScreen } from './screens/ReportDetailScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import { ScanReportCodeScreen } from './screens/ScanReportCodeScreen';
import { VerificationResultScreen } from './screens/VerificationResultScreen';
import { VerifyReportScreen } from './screens/VerifyReportScreen';

export const reportScreens = {
  Reports: ReportsScreen,
  NewReport: NewReportScreen,
  ReportDetail: ReportDetailScreen,
  VerifyReport: VerifyReportScreen,
  ScanReportCode: ScanReportCodeScreen,
  VerificationResult: VerificationResultScreen,
} satisfies ScreenMap;
