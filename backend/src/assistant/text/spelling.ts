import { distance } from 'fastest-levenshtein';

export interface Vocabulary {
  /** Never corrected. */
  knownWords: ReadonlySet<string>;
  /** The words that a typo may become. */
  targetWords: string[];
  areSynonyms: (left: string, right: string) => boolean;
}

const MIN_LENGTH_FOR_EDIT = 4;
const MIN_LENGTH_FOR_ANY_EDIT = 6;

/** Frequent enough in questions that a near miss is more likely a typo than another word. */
export const FREQUENT_WORDS =
  `what which much many how did the have this last week month year today total earn make made
  spend spent drive work hours miles shift best worst most fuel uber lyft please`.split(/\s+/);

/** Abbreviations, and misspellings too short or too distant for the edit rules. */
const VARIANTS_BY_WORD = {
  average: 'avg ave',
  between: 'btwn btw',
  did: 'di dd',
  earn: 'ern',
  earned: 'earnt erned earnd',
  expenses: 'exp exps expences expenes',
  fuel: 'fule feul',
  goal: 'gaol',
  hour: 'h hr',
  hours: 'hrs hous hors',
  how: 'hw hows howd',
  last: 'lst lat',
  make: 'mak mke',
  many: 'mny',
  mileage: 'milage',
  miles: 'mils',
  month: 'mo mth mnth mont',
  months: 'mos mths',
  much: 'mch muh',
  paid: 'payed',
  percent: 'pct',
  please: 'pls plz',
  previous: 'prev',
  spend: 'spen spnd',
  thanks: 'thx ty',
  this: 'ths',
  through: 'thru',
  today: 'todays tdy 2day',
  until: 'til till untill',
  versus: 'v vs verses',
  week: 'wk wek weak',
  weeks: 'wks',
  what: 'whats wat wats wht wot whatd',
  which: 'wich witch',
  year: 'yr yer',
  yesterday: 'yday yest yesterdays',
  you: 'u ya',
};

const WORDS_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_WORD).flatMap(([word, variants]) =>
    variants.split(' ').map((variant) => [variant, word] as const),
  ),
);

function isTransposition(typed: string, word: string): boolean {
  if (typed.length !== word.length) return false;
  const index = [...typed].findIndex((letter, position) => letter !== word[position]);
  return typed.slice(0, index) + typed.charAt(index + 1) + typed.charAt(index) + typed.slice(index + 2) === word;
}

/** One replaced or added letter turns many short words into other real words (rent, went; wash, was). */
function isTypoOf(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1) return false;
  const editCount = distance(typed, word);
  if (editCount === 2) return isTransposition(typed, word);
  if (editCount !== 1 || typed[0] !== word[0] || typed.length < MIN_LENGTH_FOR_EDIT) return false;
  if (typed.length >= MIN_LENGTH_FOR_ANY_EDIT || typed.length < word.length || FREQUENT_WORDS.includes(word))
    return true;
  return typed.replace(/(.)\1+/g, '$1') === word.replace(/(.)\1+/g, '$1');
}

function insertMissingSpace(typed: string): string {
  const start = FREQUENT_WORDS.find(
    (word) => typed.startsWith(word) && FREQUENT_WORDS.includes(typed.slice(word.length)),
  );
  return start === undefined ? typed : `${start} ${typed.slice(start.length)}`;
}

function correctWord(typed: string, { knownWords, targetWords, areSynonyms }: Vocabulary): string {
  if (knownWords.has(typed)) return typed;
  const standardWord = WORDS_BY_VARIANT.get(typed);
  if (standardWord !== undefined) return standardWord;
  if (!/^\p{L}{3,}$/u.test(typed)) return typed;

  const [first, ...others] = [...new Set(targetWords.filter((word) => isTypoOf(typed, word)))].sort();
  if (first === undefined) return insertMissingSpace(typed);
  if (others.every((word) => areSynonyms(first, word))) return first;
  const differOnlyInNumber = others.every((word) => word === `${first}s`);
  if (!differOnlyInNumber) return typed;
  return typed.length > first.length ? `${first}s` : first;
}

/** Replaces each word that is a small typo of target words with one meaning. */
export function correctSpelling(text: string, vocabulary: Vocabulary): string {
  return text
    .split(' ')
    .map((word) => correctWord(word, vocabulary))
    .join(' ');
}
