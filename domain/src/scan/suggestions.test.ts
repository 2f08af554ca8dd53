import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createDefaultCategories, getDefaultCategoryId } from '../records/default-categories';
import { formatCalendarDate } from '../time/dates';
import { suggestCategoryId, suggestDate, suggestPeriodStart, suggestPlatformId } from './suggestions';

// Wednesday 10 June at 22:00 in New York, which is already 11 June in UTC.
const CAPTURED_AT = '2026-06-11T02:00:00.000Z';

function createField<const Value>(value: Value, confidence = 0.95) {
  return { value, confidence };
}

describe('suggestDate', () => {
  test('reads the printed date and time as local time', () => {
    const fields = { date: createField('2026-06-08'), time: createField('14:32') };
    expect(suggestDate('receipt', fields, CAPTURED_AT)).toEqual({
      value: '2026-06-08T18:32:00.000Z',
      uncertainty: null,
    });
  });

  test('uses noon when the time has low confidence', () => {
    const fields = { date: createField('2026-06-08'), time: createField('04:32', 0.3) };
    expect(suggestDate('receipt', fields, CAPTURED_AT).value).toBe('2026-06-08T16:00:00.000Z');
  });

  test('uses the capture time for a receipt of the capture day without a time', () => {
    expect(suggestDate('receipt', { date: createField('2026-06-10') }, CAPTURED_AT).value).toBe(CAPTURED_AT);
  });

  test.each([
    [0.79, 'lowConfidence'],
    [0.8, null],
  ])('confidence %f gives uncertainty %s', (confidence, expected) => {
    const fields = { date: createField('2026-06-08', confidence) };
    expect(suggestDate('receipt', fields, CAPTURED_AT).uncertainty).toBe(expected);
  });

  test('does not highlight the missing date of a fuel display', () => {
    expect(suggestDate('fuel', {}, CAPTURED_AT)).toEqual({ value: CAPTURED_AT, uncertainty: null });
  });

  test('replaces a future receipt date with the highlighted capture time', () => {
    const fields = { date: createField('2026-10-06') };
    expect(suggestDate('receipt', fields, CAPTURED_AT)).toEqual({ value: CAPTURED_AT, uncertainty: 'notFound' });
  });

  test('dates the statement of an unfinished week at its capture', () => {
    const fields = { periodStart: createField('2026-06-08'), date: createField('2026-06-14') };
    expect(suggestDate('statement', fields, CAPTURED_AT)).toEqual({ value: CAPTURED_AT, uncertainty: null });
  });

  test('keeps the printed day at any time of any past day', () => {
    const pastDates = fc.date({ min: new Date('2020-01-01'), max: new Date(CAPTURED_AT), noInvalidDate: true });
    fc.assert(
      fc.property(pastDates, fc.integer({ min: 0, max: 23 }), (date, hour) => {
        const printedDay = formatCalendarDate(date);
        const fields = { date: createField(printedDay), time: createField(`${String(hour).padStart(2, '0')}:30`) };
        expect(formatCalendarDate(new Date(suggestDate('receipt', fields, CAPTURED_AT).value))).toBe(printedDay);
      }),
    );
  });
});

describe('suggestPeriodStart', () => {
  test('uses the printed first day', () => {
    const fields = { periodStart: createField('2026-06-01') };
    expect(suggestPeriodStart(fields, CAPTURED_AT)).toEqual({ value: '2026-06-01', uncertainty: null });
  });

  test.each([
    ['missing', undefined],
    ['after the last day', createField('2026-06-11')],
  ])('falls back to a highlighted Monday when the first day is %s', (_name, periodStart) => {
    expect(suggestPeriodStart({ periodStart }, CAPTURED_AT)).toEqual({ value: '2026-06-08', uncertainty: 'notFound' });
  });
});

describe('suggestCategoryId', () => {
  const categories = createDefaultCategories((key) => key);

  test('a fuel display is fuel', () => {
    expect(suggestCategoryId('fuel', {}, categories)).toEqual({
      value: getDefaultCategoryId('fuel'),
      uncertainty: null,
    });
  });

  test('prefers the general category of a kind', () => {
    const fields = { categoryKind: createField('fees') };
    expect(suggestCategoryId('receipt', fields, categories).value).toBe(getDefaultCategoryId('fees'));
  });

  test("uses the user's own category when the default one is deleted", () => {
    const fields = { categoryKind: createField('food') };
    expect(suggestCategoryId('receipt', fields, [{ id: 'snacks', kind: 'food' }]).value).toBe('snacks');
  });

  test('suggests nothing without an extracted kind', () => {
    expect(suggestCategoryId('receipt', {}, categories)).toEqual({ value: null, uncertainty: 'notFound' });
  });
});

describe('suggestPlatformId', () => {
  test.each([
    ['DoorDash', ['Uber', 'door dash'], 'door dash', null],
    ['Uber Eats', ['Uber', 'Uber Eats'], 'Uber Eats', null],
    ['Uber Eats', ['Uber'], 'Uber', 'lowConfidence'],
    ['Lyft', ['Uber'], null, 'notFound'],
  ])('%s among %j gives %s', (extractedName, names, value, uncertainty) => {
    const platforms = names.map((name) => ({ id: name, name }));
    expect(suggestPlatformId({ platform: createField(extractedName) }, platforms)).toEqual({ value, uncertainty });
  });
});
