export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const MONTH_WORDS = 'january february march april may june july august september october november december'.split(' ');
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve thirteen fourteen'.split(' ');
const COUNTS_BY_WORD = new Map([
  ...NUMBER_WORDS.map((word, index) => [word, index + 1] as const),
  ...Object.entries({ thirty: 30, sixty: 60, ninety: 90, 'couple of': 2, couple: 2, a: 1 }),
]);

// Regular expression sources without capturing groups.
export const MONTH = `(?:${MONTH_WORDS.join('|')}|jan|feb|mar|apr|jun|jul|aug|sept|sep|oct|nov|dec)`;
export const WEEKDAY = `(?:${WEEKDAY_NAMES.join('|').toLowerCase()}|mon|tues|tue|weds|wed|thurs|thur|thu|fri|sat|sun)`;
export const COUNT = `(?:[1-9]\\d{0,2}|${[...COUNTS_BY_WORD.keys()].join('|')})`;
export const UNIT = '(?:days|day|weeks|week|months|month|years|year)';
export const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';
export const DAY = `\\d{1,2}${ORDINAL_SUFFIX}?`;
export const YEAR = '(?:20\\d\\d|this year|last year)';

export function parseMonthIndex(word: string): number {
  return MONTH_WORDS.findIndex((month) => month.startsWith(word));
}

export function parseIsoWeekday(word: string): number {
  return WEEKDAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(word.slice(0, 3))) + 1;
}

export function parseCount(word: string): number {
  return COUNTS_BY_WORD.get(word) ?? Number(word);
}

export function parseYear(text: string, today: Date): number {
  if (text === 'this year') return today.getFullYear();
  if (text === 'last year') return today.getFullYear() - 1;
  return Number(text.padStart(4, '20'));
}
