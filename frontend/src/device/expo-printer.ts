import { printToFileAsync } from 'expo-print';

import type { Printer } from './printer';

export const expoPrinter: Printer = { printToFile: async (html) => (await printToFileAsync({ html })).uri };
