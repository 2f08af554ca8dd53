import { distance } from 'fastest-levenshtein';

/** Words that decide a result, and so are restored from one misread letter. */
const KEYWORDS = 'total subtotal amount rounding balance tendered mastercard summary earnings gallons volume'.split(
  ' ',
);
/** A term up to this length must be a whole word; longer ones also match where a space was lost. */
const MAX_WHOLE_WORD_LENGTH = 4;

export function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

function restoreKeyword(word: string): string {
  return (
    KEYWORDS.find((keyword) => Math.abs(keyword.length - word.length) <= 1 && distance(keyword, word) <= 1) ?? word
  );
}

/** Reduces recognized text to lowercase words, without numbers or punctuation. */
export function normalizeLabel(text: string): string {
  const words = removeDiacritics(text)
    .toLowerCase()
    .replace(/(?<=[a-z])0(?![\d.,])|(?<![\d.,])0(?=[a-z])/g, 'o')
    .replace(/(?<=[a-z])1(?=[a-z])/g, 'l')
    .replace(/(sub)?total|cash(?!ier|less)|gst/g, ' $& ')
    .match(/[a-z]+/g);
  return (words ?? []).map(restoreKeyword).join(' ');
}

/**
 * Builds a pattern that finds any of the comma-separated `terms` in the output of `normalizeLabel`.
 * It tolerates lost or extra spaces and confusion between i and l. `^` and `$` anchor a term.
 */
export function createLabelPattern(terms: string): RegExp {
  const alternatives = terms.split(',').map((term) => {
    const letters = term.match(/\p{L}/gu) ?? [];
    // The recognition model has no ł and reads it as t or l.
    const body = letters.join(' ?').replace(/[il]/g, '[il]').replaceAll('ł', '[tl]?');
    const boundary = letters.length <= MAX_WHOLE_WORD_LENGTH ? '\\b' : '';
    return `${term.includes('^') ? '^' : boundary}${body}${term.includes('$') ? '$' : boundary}`;
  });
  return new RegExp(alternatives.join('|'));
}
