import { LEXICON } from '../lexicon/lexicon';
import { hasMarker, listValues, type Token } from '../lexicon/tokens';
import { createNameIndex, type NameIndex, type UserNames } from '../lexicon/user-names';
import type { DateContext } from '../periods/date-rule';
import { expandDateEllipses } from '../periods/ellipses';
import { DATE_WORDS, matchRange } from '../periods/match-range';
import { QuestionError } from '../question-error';
import { normalizeText } from '../text/normalize';
import { correctSpelling, FREQUENT_WORDS } from '../text/spelling';
import { matchPhrase, type PhraseMatch } from './match-phrase';
import { rewritePhrases } from './rewrite-phrases';

export interface ParseContext extends UserNames, Pick<DateContext, 'today' | 'allTime'> {
  currency: string;
}

const MIN_YEAR = 1900;
const MAX_BARE_YEAR_AGE = 10;
const BARE_YEAR_PATTERN = /(?<!\b(?:in|during|since|year) |\/)\b20\d\d\b(?!\/)/g;
const FIXED_WORDS = new Set([...[...LEXICON.keys()].flatMap((phrase) => phrase.split(' ')), ...DATE_WORDS]);
// Correcting a word to a filler drops it silently, as "on covers" would with "cover".
const TARGET_WORDS = [...[...FIXED_WORDS].filter((word) => !isFiller(LEXICON.get(word))), ...FREQUENT_WORDS];

function isFiller(token: Token | undefined): boolean {
  return token !== undefined && Object.keys(token).length === 0;
}

function areSynonyms(left: string, right: string): boolean {
  return LEXICON.has(left) && LEXICON.get(left) === LEXICON.get(right);
}

/** Words for another currency stay unknown, because nothing is converted. */
function listCurrencyWords(currency: string): string[] {
  if (currency === 'GBP') return ['gbp', '£', 'pounds', 'quid'];
  if (currency === 'EUR') return ['eur', '€', 'euros'];
  const isDollar = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD'].includes(currency);
  return [currency.toLowerCase(), ...(isDollar ? ['$', 'dollars', 'bucks'] : [])];
}

function splitIntoWords(question: string, names: NameIndex, currency: string): string[] {
  const nameWords = Object.values(names).flatMap((index) => [...index.keys()].flatMap((phrase) => phrase.split(' ')));
  const currencyWords = listCurrencyWords(currency).filter((word) => !nameWords.includes(word));
  const vocabulary = {
    knownWords: new Set([...FIXED_WORDS, ...nameWords, ...currencyWords]),
    targetWords: [...TARGET_WORDS, ...nameWords],
    areSynonyms,
  };
  const words = correctSpelling(normalizeText(question), vocabulary).split(' ');
  const text = words.map((word) => (currencyWords.includes(word) ? 'money' : word)).join(' ');
  return expandDateEllipses(rewritePhrases(text)).split(' ');
}

/** True after "compare" or "difference" until a second side begins. */
function isAwaitingSecondSide(tokens: Token[]): boolean {
  const index = tokens.findLastIndex((token) => token.marker === 'compare');
  if (index === -1 || hasMarker(tokens.slice(index), 'and', 'comma', 'versus')) return false;
  return (['platform', 'category', 'measure'] as const).every((type) => listValues(tokens, type).length < 2);
}

function matchDatePhrase(words: string[], tokens: Token[], context: ParseContext): PhraseMatch | undefined {
  const dateContext = { ...context, previous: listValues(tokens, 'range').at(-1) };
  let wordCount = 1;
  try {
    const match = matchRange(words.join(' '), dateContext, !isAwaitingSecondSide(tokens));
    if (match === undefined) return undefined;
    wordCount = match.phrase.split(' ').length;
    const range = match.resolve();
    if (range.start > context.today) throw new QuestionError('future');
    if (range.start >= range.end || range.start.getFullYear() < MIN_YEAR) throw new QuestionError('invalidDate');
    return { token: { range }, wordCount };
  } catch (error) {
    if (!(error instanceof QuestionError)) throw error;
    return { token: { error: error.code }, wordCount };
  }
}

/** In "did I make over 2000", the number is an amount and not a year. */
function findAmountError(words: string[], today: Date): QuestionError | undefined {
  const numbers = words.join(' ').match(BARE_YEAR_PATTERN);
  const amount = numbers?.find((number) => today.getFullYear() - Number(number) > MAX_BARE_YEAR_AGE);
  return amount === undefined ? undefined : new QuestionError('unknownWord', amount);
}

/** Assigns every word to a token and drops fillers. Throws a QuestionError when any word cannot be used. */
export function tokenizeQuestion(question: string, context: ParseContext): Token[] {
  const names = createNameIndex(context);
  const words = splitIntoWords(question, names, context.currency).filter((word) => word !== '');
  const tokens: Token[] = [];
  const errors: QuestionError[] = [];

  for (let index = 0; index < words.length;) {
    const date = matchDatePhrase(words.slice(index), tokens, context);
    const { token, wordCount } = matchPhrase(words, index, names, date);
    if (token.error) errors.push(new QuestionError(token.error, words.slice(index, index + wordCount).join(' ')));
    else if (!isFiller(token)) tokens.push(token);
    index += wordCount;
  }

  const error = errors.find(({ code }) => code === 'advice') ?? errors[0] ?? findAmountError(words, context.today);
  if (error !== undefined) throw error;
  return tokens;
}
