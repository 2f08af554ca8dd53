import { LEXICON } from '../lexicon/lexicon';
import type { Token } from '../lexicon/tokens';
import { NAME_TYPES, type NameIndex, type NameType } from '../lexicon/user-names';

const MAX_PHRASE_WORDS = 16;
const GOAL_CONTEXT = /\b(?:goals?|target|sav(?:e|ed|ings?)|fund|pot|aside|progress)\b/;
const NAME_PREPOSITIONS = new Set(['on', 'from', 'with', 'for', 'via']);
const TYPE_WORDS: Record<NameType, string[]> = {
  platform: ['platform', 'app'],
  category: ['category'],
  goal: ['goal', 'fund', 'pot'],
};

export interface PhraseMatch {
  token: Token;
  wordCount: number;
}

function findLongestPhrase<Value>(
  phrases: ReadonlyMap<string, Value>,
  words: string[],
): { value: Value; wordCount: number } | undefined {
  for (let wordCount = Math.min(words.length, MAX_PHRASE_WORDS); wordCount > 0; wordCount -= 1) {
    const value = phrases.get(words.slice(0, wordCount).join(' '));
    if (value !== undefined) return { value, wordCount };
  }
  return undefined;
}

/** A following type word ("the Other category") is part of the name, so it outmatches other readings. */
function matchNames(words: string[], names: NameIndex): PhraseMatch[] {
  return NAME_TYPES.flatMap((type) => {
    const match = findLongestPhrase(names[type], words);
    if (match === undefined) return [];
    const hasTypeWord = TYPE_WORDS[type].includes(words[match.wordCount] ?? '');
    return [{ token: { [type]: match.value }, wordCount: match.wordCount + (hasTypeWord ? 1 : 0) }];
  });
}

/** Chooses among equally long readings, where a name of the user's is also another name or an ordinary word. */
function chooseReading(readings: Token[], words: string[], index: number): Token {
  const goal = readings.find((token) => token.goal);
  const others = readings.filter((token) => token !== goal);
  const isGoalMeant = GOAL_CONTEXT.test(words.join(' ')) && !others.some((token) => token.marker ?? token.range);
  if (goal !== undefined && (others.length === 0 || isGoalMeant)) return goal;

  const [first = {}, second] = others;
  if (second === undefined) return first;
  if (first.range !== undefined) return first;
  const isOrdinaryWord = !(second.category ?? second.range);
  if (isOrdinaryWord && NAME_PREPOSITIONS.has(words[index - 1] ?? '')) return first;
  if (second.error === 'advice') return second;
  return second.error === undefined ? { error: 'ambiguousName' } : first;
}

/** Returns the longest name, date or fixed phrase that starts at `words[index]`. */
export function matchPhrase(words: string[], index: number, names: NameIndex, date?: PhraseMatch): PhraseMatch {
  const remainingWords = words.slice(index);
  const fixed = findLongestPhrase(LEXICON, remainingWords);
  // chooseReading() relies on this order: names, then the date, then the fixed phrase.
  const matches = matchNames(remainingWords, names);
  if (date !== undefined) matches.push(date);
  if (fixed !== undefined) matches.push({ token: fixed.value, wordCount: fixed.wordCount });
  if (matches.length === 0) return { token: { error: 'unknownWord' }, wordCount: 1 };

  const wordCount = Math.max(...matches.map((match) => match.wordCount));
  const readings = matches.filter((match) => match.wordCount === wordCount).map((match) => match.token);
  return { token: chooseReading(readings, words, index), wordCount };
}
