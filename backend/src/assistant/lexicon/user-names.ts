import type { NamedIds } from '../query';
import { normalizeText } from '../text/normalize';
import { LEXICON } from './lexicon';
import { expandPhraseList } from './phrase-list';

interface NamedRecord {
  id: string;
  name: string;
}

export interface UserNames {
  platforms: NamedRecord[];
  categories: NamedRecord[];
  goals: NamedRecord[];
}

export const NAME_TYPES = ['platform', 'category', 'goal'] as const;
export type NameType = (typeof NAME_TYPES)[number];
export type NameIndex = Record<NameType, Map<string, NamedIds>>;

const PLATFORM_NICKNAMES = new Map([
  ['doordash', 'door dash, dd, dash, dashing, doordashing'],
  ['ubereats', 'uber eats, uber eat, eats, ue'],
  ['uber', 'ubering'],
  ['lyft', 'lift'],
  ['grubhub', 'grub hub, gh'],
  ['instacart', 'insta cart, insta, ic'],
  ['amazonflex', 'amazon, flex'],
  ['deliveroo', 'roo'],
  ['justeat', 'just eats'],
]);

const CATEGORY_SYNONYMS = [
  `fuel, gas, gasoline, petrol, diesel, (fill|filled|filling) (up|ups),
    (fill|filled|filling) (up|) (the|my) (tank|car), fillup, fillups, the pump, refueling`,
  '(ev|) charging',
  'food, meals, eating out, food and (drink|drinks)',
  'toll, tolls, toll (fees|roads|charges)',
  'parking (fees|charges|)',
  '(car|vehicle|bike|) (maintenance|repairs|repair|servicing|upkeep)',
  '(cell|mobile|) phone (plan|contract|), cellphone, mobile',
  '(car|vehicle|auto|) insurance',
  'fees',
  'misc, miscellaneous',
];

const GENERIC_GOAL_WORDS = /\b(?:a|the|my|new|for|fund|goal|savings|pot|money|set aside)\b/g;
const NAME_LIST_FORMAT = new Intl.ListFormat('en-GB');

export function mergeNames(items: NamedIds[]): NamedIds {
  return {
    name: NAME_LIST_FORMAT.format(new Set(items.map((item) => item.name))),
    ids: [...new Set(items.flatMap((item) => item.ids))],
  };
}

function listSpellings(name: string): string[] {
  const phrase = normalizeText(name);
  const otherNumber = phrase.endsWith('s') ? phrase.slice(0, -1) : `${phrase}s`;
  const splitPhrase = normalizeText(name.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));
  const regionalPhrases = [phrase.replace(/\btyre/, 'tire'), phrase.replace(/\btire/, 'tyre')];
  return [phrase, otherNumber, phrase.replaceAll(' ', ''), splitPhrase, ...regionalPhrases];
}

function indexPhrases(records: NamedRecord[], listPhrases: (record: NamedRecord) => string[]): Map<string, NamedIds> {
  const index = new Map<string, NamedIds>();
  for (const record of records) {
    const item = { name: record.name, ids: [record.id] };
    for (const phrase of new Set(listPhrases(record))) {
      const existing = index.get(phrase);
      if (phrase !== '') index.set(phrase, existing ? mergeNames([existing, item]) : item);
    }
  }
  return index;
}

/** Precedence: exact name, other spelling, alias. Only an exact name may also be a keyword. */
function indexRecords(records: NamedRecord[], listAliases: (record: NamedRecord) => string[]): Map<string, NamedIds> {
  const variants = [...indexPhrases(records, listAliases), ...indexPhrases(records, ({ name }) => listSpellings(name))];
  return new Map([
    ...variants.filter(([phrase]) => !LEXICON.has(phrase) || LEXICON.get(phrase)?.error !== undefined),
    ...indexPhrases(records, ({ name }) => [normalizeText(name)]),
  ]);
}

/** Synonyms denote the categories named by one of them, else those whose name contains one. */
function indexCategories(categories: UserNames['categories']): Map<string, NamedIds> {
  const normalizedCategories = categories.map(({ id, name }) => ({ id, text: normalizeText(name) }));
  const synonymGroups = CATEGORY_SYNONYMS.map((phraseList) => {
    const phrases = expandPhraseList(phraseList);
    const candidateLists = [
      normalizedCategories.filter(({ text }) => phrases.includes(text)),
      normalizedCategories.filter(({ text }) => phrases.some((phrase) => ` ${text} `.includes(` ${phrase} `))),
    ];
    return { phrases, targets: candidateLists.find((candidates) => candidates.length > 0) ?? [] };
  });
  return indexRecords(categories, (category) =>
    synonymGroups.flatMap(({ phrases, targets }) => (targets.some(({ id }) => id === category.id) ? phrases : [])),
  );
}

export function createNameIndex({ platforms, categories, goals }: UserNames): NameIndex {
  return {
    platform: indexRecords(platforms, ({ name }) =>
      expandPhraseList(PLATFORM_NICKNAMES.get(normalizeText(name).replaceAll(' ', '')) ?? ''),
    ),
    category: indexCategories(categories),
    goal: indexRecords(goals, ({ name }) => listSpellings(normalizeText(name).replace(GENERIC_GOAL_WORDS, ''))),
  };
}
