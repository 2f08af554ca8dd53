import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { DocumentRecord } from '../records/vehicles';
import { parseCalendarDate } from '../time/dates';

export interface DocumentExpiry {
  status: 'valid' | 'dueSoon' | 'pastDue';
  /** 0 on the expiry day, and negative after it. */
  daysLeft: number;
}

/** A document is due soon from its reminder day through its expiry day. */
export function getDocumentExpiry(
  record: Pick<DocumentRecord, 'expiresAt' | 'remindDaysBefore'>,
  now: Date,
): DocumentExpiry {
  const daysLeft = differenceInCalendarDays(parseCalendarDate(record.expiresAt), now);
  if (daysLeft < 0) return { status: 'pastDue', daysLeft };
  return { status: daysLeft <= record.remindDaysBefore ? 'dueSoon' : 'valid', daysLeft };
}
