import './routes';

import type { ScreenMap } from '@/navigation/routes';

export const limitScreens = {} satisfies ScreenMap;

export function LimitImpactLine(_props: {
  transactionId: string;
  amountMinor: number | null;
  categoryId: string | null;
  date: string;
}): null {
  return null;
}
