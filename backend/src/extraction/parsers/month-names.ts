import { removeDiacritics } from './labels';

const LANGUAGES = ['en', 'en-GB', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'pl', 'ro', 'sv', 'da', 'nb', 'tr', 'ms', 'id'];
// With a day, some languages inflect the month.
const FORMATS: Intl.DateTimeFormatOptions[] = [
  { month: 'short' },
  { month: 'long' },
  { month: 'short', day: 'numeric' },
  { month: 'long', day: 'numeric' },
];

function foldLookalikes(name: string): string {
  return removeDiacritics(name).toLowerCase().replace(/[i1ı]/g, 'l').replaceAll('0', 'o').replaceAll('.', '');
}

function listMonthNames(format: Intl.DateTimeFormat): [name: string, month: number][] {
  return Array.from({ length: 12 }, (_, index) => {
    const parts = format.formatToParts(new Date(2000, index, 15));
    return [foldLookalikes(parts.find((part) => part.type === 'month')?.value ?? ''), index + 1];
  });
}

const MONTHS_BY_NAME = new Map(
  LANGUAGES.flatMap((language) =>
    FORMATS.flatMap((options) => listMonthNames(new Intl.DateTimeFormat(language, options))),
  ),
);

/** Regular expression source that matches a month's name or abbreviation as a whole word. */
export const MONTH_NAME = `(?<![a-z])(?:${[...MONTHS_BY_NAME.keys()]
  .join('|')
  .replaceAll('l', '[il1]')
  .replaceAll('o', '[o0]')})(?![a-z])`;

export function getMonthNumber(name: string): number {
  return MONTHS_BY_NAME.get(foldLookalikes(name)) ?? NaN;
}
