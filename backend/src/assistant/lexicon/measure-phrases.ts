import type { LexiconEntry } from './phrase-list';

const COSTS = '(all|) (my|the|) (expenses|costs|spending|outgoings|bills|everything)';
const INCOME = '(income|earnings|pay|revenue|money)';
const COUNT = '(how many|number of)';

export const MEASURE_PHRASES: LexiconEntry[] = [
  [
    { measure: 'income' },
    `income, earnings, revenue, takings, turnover, wages, payout, payouts, gross, grossed, grossing,
    (money|) (came|come|coming) in, before ${COSTS}`,
  ],
  [
    { measure: 'expense' },
    `expense, expenses, costs, spendings, outgoings, outgoing, expenditure, expenditures, outlay, overhead, overheads,
    (running|operating|business|work) (cost|costs|expenses), (went|gone|going) out, money out`,
  ],
  [
    { measure: 'net' },
    `net, nett, netted, netting, profit, profits, profited, profitable, profitability, bottom line, net ${INCOME},
    (did i|have i|) (take|took|taken|taking|bring|brought|bringing) home, takehome, (take home|takehome) ${INCOME},
    clear, cleared, clearing, pocket, pocketed, in my pocket, kept, (walk|walked|come|came) away with,
    i (actually|really|have|get to|) (keep|keeping), (end|ended) up with, left with, leftover, (come|came) out ahead,
    (${INCOME}|) (left|left over|) (after|minus|net of) (paying|deducting|subtracting|) ${COSTS},
    ${INCOME} less ${COSTS}, (${INCOME}|left|) after (gas|fuel|petrol) and (other|) (expenses|costs|everything|stuff),
    before and after ${COSTS}, (am|was|did) i (actually|really|) (make|making) (any|) money, did i lose, loss,
    (lose|lost|losing) money, (break|broke|breaking) even, in the (red|black|green)`,
  ],
  [{ measure: 'net', marker: 'share' }, '(profit|) margin'],
  [{ measure: 'distance' }, 'distance, mileage, how far'],
  [{ measure: 'distance', unit: 'mi' }, 'miles, mi'],
  [{ measure: 'distance', unit: 'km' }, 'km, kms, kilometers, kilometres'],
  [
    { measure: 'duration' },
    `hours, how long, length, duration, (how much|total|work|working|driving|drive|shift|online) time,
    time (worked|working|spent|driving|online|on the road), shift hours`,
  ],
  [{ measure: 'duration', superlative: 'highest' }, 'longest, busiest, most time'],
  [{ measure: 'duration', superlative: 'lowest' }, 'shortest, least (time|busy)'],
  [{ measure: 'duration', comparative: 'highest' }, 'longer, busier, more time'],
  [{ measure: 'duration', per: 'shift' }, 'shift (length|duration), how long (are|were) my shifts'],
  [{ measure: 'distance', superlative: 'highest' }, 'furthest, farthest'],
  [{ measure: 'distance', comparative: 'highest' }, 'further, farther'],
  [{ measure: 'expense', superlative: 'highest' }, 'most (expensive|costly), priciest, costliest, dearest'],
  [{ measure: 'expense', superlative: 'lowest' }, 'cheapest, least expensive'],
  [{ measure: 'shiftCount' }, 'shifts, shift count, sessions'],
  [{ measure: 'workedDayCount' }, `${COUNT} days, days (worked|i worked), (working|work) days, workdays`],
  [{ measure: 'transactionCount' }, `${COUNT} (transactions|entries|records), transaction count`],
  [{ measure: 'expenseCount' }, `${COUNT} (expenses|purchases|expense entries)`],
  [
    { measure: 'largestExpense' },
    `(biggest|largest|highest|most expensive) (single expense|single cost|single purchase|purchase),
    single (biggest|largest) (expense|purchase)`,
  ],
  [
    { verb: 'earn' },
    `earn, earns, earned, earning, make, makes, made, making, lucrative,
    (get|got|getting|gotten|been|being|was i|am i) paid,
    (pull|pulled|pulling|bring|brings|brought|bringing|rake|raked) (in|), (did|have) i (take|taken),
    (take|took|taken) in, (pay|pays|paid|paying) (me|out), (get|got) for, (make|made|making|earn|earned) off (of|), bank, banked,
    money (come|came|comes|coming) from, generate, generated, receive, received`,
  ],
  [
    { verb: 'spend' },
    `spend, spent, spending, cost, costing, buy, bought, purchases, bill, bills, blow, blew, (drop|dropped|blown) on, burn,
    burned, burnt, (i|ive) (have|) (pay|paid|paying) (out|), (shell|shelled|fork|forked) out, set me back,
    (run|ran) me, (eats|eating|ate) (up|into), (takes|taking|took) up`,
  ],
  [{ verb: 'earn', marker: 'source' }, '(which|what) (one|) (pays|paid|earns|earned|made me|makes me)'],
  [{ verb: 'pay' }, 'pay, pays, paid, paying, payments'],
  [{ verb: 'get' }, 'get, got, gotten, getting, money, how much (cash|dough)'],
  [{ verb: 'drive' }, 'drive, drove, driven, ride, rode, ridden, cycle, cycled, travel, traveled, travelled'],
  [
    { verb: 'work' },
    `work, worked, working, use, used, (clock|clocked) (up|), was i out, out (working|driving),
    behind the wheel, on shift, on the (road|clock), online`,
  ],
  [
    { marker: 'overview' },
    `summary, summarize, summarise, overview, recap, rundown, stats, numbers, figures, totals, performance, sum up,
    profit and loss, p and l, money in and (money|) out`,
  ],
];
