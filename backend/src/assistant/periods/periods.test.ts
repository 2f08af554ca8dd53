import { TZDate } from '@date-fns/tz';
import { formatCalendarDate } from '@roadtally/domain/time/dates';
import { getLastDay, getTimeRange } from '@roadtally/domain/time/periods';
import { describe, expect, it } from 'vitest';

import { listValues } from '../lexicon/tokens';
import { tokenizeQuestion } from '../parse/tokenize';
import { getTrailingRange } from './date-ranges';

const WEDNESDAY = new TZDate(2026, 5, 17, 18, 'America/Chicago');

function parseRanges(text: string, today = WEDNESDAY) {
  const allTime = getTrailingRange('year', 2, today);
  const tokens = tokenizeQuestion(text, { today, allTime, currency: 'USD', platforms: [], categories: [], goals: [] });
  return listValues(tokens, 'range');
}

function parseDates(text: string, today?: TZDate) {
  return parseRanges(text, today)
    .map((range) => [...new Set([range.start, getLastDay(range)].map(formatCalendarDate))].join('..'))
    .join(' ');
}

describe('on Wednesday 17 June 2026', () => {
  it.each(
    Object.entries({
      today: '2026-06-17',
      'the day before yesterday': '2026-06-15',
      'on Monday': '2026-06-15',
      'on Wednesday': '2026-06-17',
      'last Wednesday': '2026-06-10',
      'last Friday': '2026-06-12',
      'Monday last week': '2026-06-08',
      'Tuesday, June 9': '2026-06-09',
      '3 days ago': '2026-06-14',
      'on the 20th': '2026-05-20',
      'the first of May': '2026-05-01',
      'July 4th': '2025-07-04',
      'March 3, 2025': '2025-03-03',
      '5/20': '2026-05-20',
      '20.05.26': '2026-05-20',
      '2026-05-06': '2026-05-06',
      "New Year's Eve": '2025-12-31',
      'so far this week': '2026-06-15..2026-06-21',
      'last week': '2026-06-08..2026-06-14',
      'two weeks ago': '2026-06-01..2026-06-07',
      'the week of June 3': '2026-06-01..2026-06-07',
      'over the weekend': '2026-06-13..2026-06-14',
      'in the last week': '2026-06-11..2026-06-17',
      'last 30 days': '2026-05-19..2026-06-17',
      'past 3 months': '2026-03-18..2026-06-17',
      'in June': '2026-06-01..2026-06-30',
      'last June': '2025-06-01..2025-06-30',
      'in August': '2025-08-01..2025-08-31',
      'Feb 2024': '2024-02-01..2024-02-29',
      'in the last week of March': '2026-03-25..2026-03-31',
      Q1: '2026-01-01..2026-03-31',
      'third quarter of 2025': '2025-07-01..2025-09-30',
      YTD: '2026-01-01..2026-12-31',
      'for the year 2025': '2025-01-01..2025-12-31',
      'since March': '2026-03-01..2026-06-17',
      'from March until now': '2026-03-01..2026-06-17',
      'from March to date': '2026-03-01..2026-06-17',
      'from March onwards': '2026-03-01..2026-06-17',
      'after March': '2026-04-01..2026-06-17',
      'before March': '2024-06-18..2026-02-28',
      'May 1-15': '2026-05-01..2026-05-15',
      'between the 1st and 15th of May': '2026-05-01..2026-05-15',
      'from June 1 to June 30': '2026-06-01..2026-06-30',
      'between November and February 2026': '2025-11-01..2026-02-28',
      'from March to September': '2025-03-01..2025-09-30',
      'Monday to Friday last week': '2026-06-08..2026-06-12',
      ever: '2024-06-18..2026-06-17',
      'March vs April 2025': '2025-03-01..2025-03-31 2025-04-01..2025-04-30',
      'compare March to April 2025': '2025-03-01..2025-03-31 2025-04-01..2025-04-30',
      'difference between March and April 2025': '2025-03-01..2025-03-31 2025-04-01..2025-04-30',
      'Monday or Tuesday last week': '2026-06-08 2026-06-09',
      'last month vs the previous month': '2026-05-01..2026-05-31 2026-04-01..2026-04-30',
    }),
  )('"%s" is %s', (text, expectedDates) => {
    expect(parseDates(text)).toBe(expectedDates);
  });
});

it('reads "last weekend" on a Sunday as the previous weekend', () => {
  expect(parseDates('last weekend', new TZDate(2026, 5, 21, 'UTC'))).toBe('2026-06-13..2026-06-14');
});

it('bounds a day by local midnights across a daylight-saving change', () => {
  const [range] = parseRanges('yesterday', new TZDate(2027, 2, 15, 9, 'America/New_York'));
  expect(getTimeRange(range)).toEqual({ startAt: '2027-03-14T05:00:00.000Z', endAt: '2027-03-15T04:00:00.000Z' });
});
