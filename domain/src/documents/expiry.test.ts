import { describe, expect, it, vi } from 'vitest';

import { getDocumentExpiry } from './expiry';

const RECORD = { expiresAt: '2027-03-10', remindDaysBefore: 14 };

describe('getDocumentExpiry', () => {
  it.each([
    ['2027-02-23T23:59', 'valid', 15],
    ['2027-02-24T00:00', 'dueSoon', 14],
    ['2027-03-10T23:59', 'dueSoon', 0],
    ['2027-03-11T00:00', 'pastDue', -1],
  ])('at %s local time is %s', (localTime, status, daysLeft) => {
    expect(getDocumentExpiry(RECORD, new Date(localTime))).toEqual({ status, daysLeft });
  });

  it('counts calendar days across a daylight-saving change', () => {
    expect(getDocumentExpiry({ ...RECORD, expiresAt: '2027-03-15' }, new Date('2027-03-13T23:30')).daysLeft).toBe(2);
  });

  it.each(['Pacific/Kiritimati', 'Asia/Hong_Kong', 'UTC', 'Pacific/Pago_Pago'])(
    'expires on the 10th in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      const boundsOfDay = [new Date(2027, 2, 10, 0, 0), new Date(2027, 2, 10, 23, 59)];
      expect(boundsOfDay.map((now) => getDocumentExpiry(RECORD, now).daysLeft)).toEqual([0, 0]);
    },
  );
});
