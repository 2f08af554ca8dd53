import { PERIOD_KINDS } from '@roadtally/domain/time/periods';

import { WEEKDAY_NAMES } from '../periods/calendar-words';
import type { LexiconEntry } from './phrase-list';

const PER = '(per|a|an|each|every)';
const PLATFORM = '(gig|) (platform|platforms|app|apps|company|companies)';
const CATEGORY = '(category|categories|type|types)';
const WEEKDAY = '(weekday|day of week|day of the week|days of the week)';
const FEW = '(2|3|4|5|two|three|four|five|)';

export const OPERATOR_PHRASES: LexiconEntry[] = [
  [{ per: 'hour' }, `(rate|) ${PER} hour (worked|), hourly (rate|wage|), per hour rate, ph`],
  [{ per: 'distance', unit: 'mi' }, `(rate|) ${PER} (mile|mi) (driven|rate|)`],
  [{ per: 'distance', unit: 'km' }, `(rate|) ${PER} (km|kilometer|kilometre) (driven|rate|)`],
  [{ per: 'shift' }, '(per|a|each|every|one|a single) shift'],
  [{ per: 'purchase' }, 'per (purchase|expense)'],
  [{ per: 'day' }, 'per (working day|work day|day worked)'],
  [{ cadence: 'day' }, 'daily'],
  [{ cadence: 'week' }, 'weekly'],
  [{ cadence: 'month' }, 'monthly'],
  [{ cadence: 'year' }, 'yearly, annual, annually'],
  ...PERIOD_KINDS.flatMap((kind): LexiconEntry[] => [
    [{ per: kind }, `(per|a|in one|a single) ${kind}`],
    [{ dimension: kind }, `(single|) ${kind}, ${kind}s`],
    [{ dimension: kind, marker: 'breakdown' }, `(by|each|every) ${kind}, ${kind} (by|to) ${kind}`],
  ]),
  [{ dimension: 'shift' }, '(single|) shift'],
  [{ dimension: 'platform' }, `${PLATFORM}, (which|what) (gig|service), earner, earners, payer, source, sources`],
  [{ dimension: 'category' }, CATEGORY],
  [{ dimension: 'weekday' }, `${WEEKDAY}, (which|what) (day|days) (do i|am i), (day|days) to (work|drive)`],
  [{ dimension: 'platform', marker: 'breakdown' }, `(by|per|each|every) ${PLATFORM}`],
  [{ dimension: 'category', marker: 'breakdown' }, `(by|per|each|every) ${CATEGORY}`],
  [{ dimension: 'weekday', marker: 'breakdown' }, `(by|per|each) ${WEEKDAY}`],
  [
    { dimension: 'category', marker: 'breakdown', measure: 'expense' },
    `(where|wheres) (did|does|is|has|) (all|most of|) (my|the) money (mostly|all|) (go|going|gone|went),
    what (did|do|am|have) i (spend|spending|spent) (my|) money on, on what, what (is|) (eats|eating) (all|) my money,
    what (did|have) i (buy|bought), what (did|do) i spend it on`,
  ],
  [{ dimension: 'day', marker: 'breakdown', measure: 'duration' }, '(which|what) days (did|have) i (work|worked)'],
  [{}, `all (my|the|of my|) (platforms|apps|categories|gigs), across (platforms|apps)`],
  ...WEEKDAY_NAMES.map((name, index): LexiconEntry => {
    const word = name.toLowerCase();
    return [{ weekdays: { name: `${name}s`, isoDays: [index + 1] } }, `${word}s`];
  }),
  ...WEEKDAY_NAMES.map((name, index): LexiconEntry => [
    { weekdays: { name: `${name}s`, isoDays: [index + 1] }, marker: 'average' },
    `(a|per|average|typical) ${name.toLowerCase()}`,
  ]),
  [{ weekdays: { name: 'weekends', isoDays: [6, 7] } }, 'weekends'],
  [{ weekdays: { name: 'weekdays', isoDays: [1, 2, 3, 4, 5] } }, 'weekdays'],
  [{ superlative: 'best' }, `${FEW} best, strongest, number (one|1)`],
  [{ superlative: 'worst' }, `${FEW} worst, weakest, slowest, quietest, poorest`],
  [
    { superlative: 'highest' },
    `most, mostly, ${FEW} (highest|biggest|largest), top ${FEW}, greatest, main, max, maximum, peak, record`,
  ],
  [{ superlative: 'lowest' }, `least, lowest, smallest, fewest, bottom ${FEW}`],
  [{ comparative: 'best' }, 'better'],
  [{ comparative: 'worst' }, 'worse'],
  [{ comparative: 'highest' }, 'more, higher, bigger, greater'],
  [{ comparative: 'lowest' }, 'less, lower, fewer, smaller'],
  [{ marker: 'and' }, 'and, plus, as well as, along with'],
  [{ marker: 'versus' }, 'versus, or, than, between, against, compared (to|with), beat, beating, ahead of, behind'],
  [
    { marker: 'compare' },
    `compare, compares, comparison (between|), difference (between|), change, changed, increase, increased, decrease,
    decreased, improve, improved, grow, grew, grown, rise, rose, risen, fall, fell, fallen, drop, dropped, stack up,
    (go|gone|going|went|am i|) (up|down), (am i|) up or down, more or less, better or worse, higher or lower`,
  ],
  [
    { marker: 'versus' },
    `(am i|) (up|down|up or down) (on|from),
    (gone up|gone down|changed|increased|decreased|improved|dropped) since`,
  ],
  [{ marker: 'preposition' }, 'to, with, from'],
  [{ marker: 'average' }, 'average, averaged, averaging, normal, typical, typically, usual, usually, normally'],
  [
    { marker: 'breakdown' },
    'breakdown, (break|broken) (it|) down, split (between|), rank, ranked, ranking, itemize, itemise',
  ],
  [{ marker: 'share' }, 'share, percent, percentage, per cent, proportion, portion, fraction, (how much|what part) of'],
  [{ marker: 'count' }, 'how many, number of, count'],
  [{ marker: 'frequency' }, '(how many|number of) times, how often'],
  [{ marker: 'when' }, 'when'],
  [{ marker: 'latestShift' }, '(last|latest|previous|most recent) shift'],
  [{ marker: 'source' }, 'who, whos, where, wheres'],
  [{ marker: 'after' }, '(left|) after (paying for|), minus'],
  [
    { marker: 'exclude' },
    'excluding, except, without, besides, (apart|aside) from, other than, not (counting|including)',
  ],
  [
    { marker: 'limit' },
    `limit, limits, budget, budgets, budgeted, cap, caps, allowance, overspend, overspent, overspending`,
  ],
  [{ marker: 'allowance' }, '(left|remaining) to spend, can i (still|) spend'],
  [{ marker: 'goal' }, 'goal, goals, target, targets, fund, funds, pot, pots'],
  [
    { marker: 'saving' },
    `savings, saving, save, saved, (saved|saving) up, (put|set) (aside|away), (put|paid) (toward|towards), contributed,
    contribute, contributions, (i add|added|put) (to|in|into) my (goal|goals)`,
  ],
  [{ marker: 'remainder' }, 'left, left over, remaining, remains, exceed, exceeded, room'],
  [
    { marker: 'progress' },
    `progress, status, close, closest, near, nearly, on track, to go, still,
    (before|until) (i|) (hit|hitting|reach|reaching|exceed),
    how far (am i|along|off|away|from|until|to|into|over|under), coming along, reach, reached, reaching, hit, hitting,
    met, under, within, need, needed, due, short, complete, finished, funded, balance, blown, used up`,
  ],
];
