import { MEASURE_PHRASES } from './measure-phrases';
import { OPERATOR_PHRASES } from './operator-phrases';
import { OTHER_PHRASES } from './other-phrases';
import { expandPhraseList } from './phrase-list';
import type { Token } from './tokens';

/** Every fixed phrase. Dates and the user's names are matched separately. */
export const LEXICON: ReadonlyMap<string, Token> = new Map<string, Token>([
  [',', { marker: 'comma' }],
  ...[...OTHER_PHRASES, ...OPERATOR_PHRASES, ...MEASURE_PHRASES].flatMap(([token, phraseList]) =>
    expandPhraseList(phraseList).map((phrase) => [phrase, token] as const),
  ),
]);
