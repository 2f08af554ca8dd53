import { printToFileAsync } from 'expo-print';

import { PAPER, type Printer } from './printer';

export const expoPrinter: Printer = {
  printToFile: async (html) => {
    const { widthPt, heightPt, marginPt } = PAPER;
    const { uri } = await printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      // Only iOS reads `margins`.
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android's WebView would otherwise apply the system font scale and overflow the pages.
      textZoom: 100,
    });
    return uri;
  },
};
