import type { Token } from './tokens';

/** A token and its comma-separated phrases. `(a|b)` lists alternatives, and `(a|)` is optional. */
export type LexiconEntry = [token: Token, phraseList: string];

function expandAlternatives(phrase: string): string[] {
  const [group, alternatives] = /\(([^()]*)\)/.exec(phrase) ?? [];
  if (group === undefined || alternatives === undefined) return [phrase.trim().replace(/\s+/g, ' ')];
  return alternatives.split('|').flatMap((alternative) => expandAlternatives(phrase.replace(group, alternative)));
}

export function expandPhraseList(phraseList: string): string[] {
  return phraseList.split(',').flatMap(expandAlternatives);
}
