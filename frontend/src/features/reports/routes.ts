export {};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Reports: undefined;
      NewReport: undefined;
      ReportDetail: { reportId: string };
      VerifyReport: undefined;
      ScanReportCode: undefined;
      /** `codeText` is the text as typed or scanned. */
      VerificationResult: { codeText: string };
    }
  }
}
