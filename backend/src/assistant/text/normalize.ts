const MONTH_PREFIX = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';

const REPLACEMENTS: [RegExp, string][] = [
  [/\p{M}/gu, ''],
  [/[’‘`]/g, "'"],
  [/(?<=^| )'(\d\d)\b/g, '20$1'],
  [/'s\b/g, ''],
  [/'/g, ''],
  [/\b(\d{1,4})[-.](\d{1,2})[-.](\d{1,4})\b/g, '$1/$2/$3'],
  [new RegExp(`(\\d|\\d(?:st|nd|rd|th)|\\b${MONTH_PREFIX}[a-z]*) ?[-–] ?(?=\\d|${MONTH_PREFIX})`, 'g'), '$1 to '],
  [/\bw\/o\b/g, ' without '],
  [/\bw\//g, ' with '],
  [/\/ ?(?=(?:h|hr|hour|mi|mile|km|shift|day|wk|week|mo|month)\b)/g, ' per '],
  [/(?<!\d)\/|\/(?!\d)|[&+]/g, ' and '],
  [/#/g, ' number '],
  [/%/g, ' percent '],
  [/(\p{Sc})\1*/gu, ' $1 '],
  [/[<>=*]/g, ' $& '],
  [/,(?= ?\d{4}\b)/g, ' '],
  [/(?<=(?:mon|tues|wednes|thurs|fri|satur|sun)day),/g, ' '],
  [/[,;?!]+/g, ' , '],
  [/[^\p{L}\p{N}\p{Sc}/,<>=*]+/gu, ' '],
  [/^[ ,]+|[ ,]+$/g, ''],
];

/** Applies `replacements` in order. */
export function applyReplacements(text: string, replacements: [RegExp, string][]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** Returns lowercase words separated by single spaces. A comma is a word that marks a clause boundary. */
export function normalizeText(text: string): string {
  return applyReplacements(text.normalize('NFKD').toLowerCase(), REPLACEMENTS);
}
