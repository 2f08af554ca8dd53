import { TZDate } from '@date-fns/tz';
import { formatCalendarDate } from '@roadtally/domain/time/dates';
import { getPeriod, splitPeriod } from '@roadtally/domain/time/periods';
import { expect, it } from 'vitest';

import { listLocalDays } from './days';

// Santiago and Havana change their offset at midnight, and Lord Howe by 30 minutes.
it.each(['UTC', 'America/Chicago', 'America/Santiago', 'America/Havana', 'Australia/Lord_Howe', 'Asia/Kathmandu'])(
  'gives the same days as splitPeriod in %s',
  (timeZone) => {
    const year = getPeriod('year', new TZDate(2026, 5, 1, timeZone));
    const days = listLocalDays(year, timeZone).map(({ startMs, date }) => [startMs, formatCalendarDate(date)]);
    expect(days).toEqual(splitPeriod(year, 'day').map(({ start }) => [start.getTime(), formatCalendarDate(start)]));
  },
);
