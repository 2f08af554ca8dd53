import type { Printer } from '@/device/printer';

export const browserPrinter: Printer = {
  printToFile: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};
