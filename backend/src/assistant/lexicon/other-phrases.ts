import type { LexiconEntry } from './phrase-list';

/** Words that never change which figure is asked for. */
const FILLERS = `a, an, the, i, im, ive, id, me, my, mine, we, our, it, its, that, (is|are) there, this, what, which,
  how, much, is, are, am, was, were, be, been, do, does, did, done, doing, have, has, had, of, on, in, into, at, for,
  by, via, as, over, during, across, through, throughout, while, toward, towards, about, around, roughly,
  approximately, exactly, actually, actual, really, real, just, only, alone, all, any, anything, everything, total,
  grand total, sum, overall, altogether, together, combined, both, whole, entire, amount, figure, (so|thus) far,
  to date, (right|as of|) now, (until|up until|up to|as of) today, at the moment, all (in|told), yet, already, current,
  currently, please, thanks, thank you, cheers, hi, hey, hello, hiya, yo, ok, okay, so, well, um, mate, bro, man, dude,
  lol, again, also, quick question, quick, quickly, kindly, assistant, roadtally, good (morning|afternoon|evening),
  (can|could|would|will) you, do you know, (can|could|may) i (see|get|have|know|ask),
  (id|i would) like (to know|to see|), i (want|need) to (know|see), i wanna (know|see), (i was|) wondering, i wonder,
  curious, let me (know|see), tell, show, give, gimme, gave, gives, list, check, calculate, remind me, (work|figure|find) out,
  (add|pull|look|total) up, like, look, looks, looking, go, goes, going, gone, went, come, came, comes, logged,
  recorded, tracked, added, entered, i (log|record|track|add|enter), put, put in,
  put on (the|my) (car|bike|van|vehicle), how much of a, (end|ended) up, manage to, managed to, (add|adds|added) up to,
  totaled, totalled, approx, exact, any idea, do i stand, at all, sitting at, cover, covered, (rack|racked) up,
  completed, driving, riding, delivering, gig work, gigs, perform, performed, performing, which one, out of,
  in terms of, wise, things, business, (make|makes|made) up, (account|accounts) for, worth of`;

const ADVICE = `should, shouldnt, shall i, ought, advice, advise, advisable, recommend, recommended, recommendation,
  recommendations, suggest, suggestion, suggestions, strategy, your opinion, do you think, what would you, worth,
  worthwhile, (good|bad) (idea|deal|investment), (wise|smart|better|best|cheaper|ok|okay|safe) to, better off, afford,
  make sense, (best|better|good) way, ways to, how to, how much to, would (it be|i),
  a (good|reasonable|sensible|fair|decent) (budget|limit|goal|amount|rate|hourly), ideal,
  (best|good) (time|times|hours) to, (need|have) to (set|put) (aside|away), (need|have) to save for (tax|taxes),
  how (can|could|might) i, help me (save|make|earn|decide|plan|budget),
  how do i (save|make|earn|get|lower|increase|pay|report|budget|start|set up|spend), (any|some|me) tips (on|for|to),
  tips (to|on how), reduce, cut, maximize, maximise, minimize, minimise, boost, (to|i) improve, optimize, optimise,
  avoid, too (much|high|low|little), enough, quit, switch, tax, taxes, taxed, taxable, how much tax, taxman, irs, hmrc,
  vat, gst, 1099, w2, schedule c, self assessment, national insurance, social security, self (employed|employment),
  deduct, deducted, deductible, deductable, deduction, deductions, (write|written|writing) (it|this|that|) (off|offs),
  writeoff, claim, claimable, can i (expense|write), owe, declare, file, filing, audit, audited, depreciate,
  depreciation, standard mileage, mileage (rate|allowance), accountant, accounting, bookkeeping, invest, investing,
  investment, investments, stock, stocks, shares, etf, index (fund|funds), crypto, bitcoin, pension, retire,
  retirement, ira, roth, 401k, isa, loan, mortgage, debt, refinance, lease, credit (card|score), legal, legally,
  illegal, law, lawyer, attorney, solicitor, sue, lawsuit, liable, liability, my rights, contract, contractor,
  employee, llc, sole trader, limited company, appeal, am i (allowed|required|entitled|eligible),
  do i (need|have) to (pay|report|register|get|keep), do i need (a|an|insurance|commercial|rideshare|business|special),
  (which|what|best|cheapest) insurance`;

const NOT_RECORDED = `tip, tips, tipped, bonus, bonuses, surge, promotions, delivery, deliveries, order, orders, trip,
  trips, rides, fare, fares, jobs, batches, blocks, drops, passengers, customers, rating, ratings, gallon, gallons,
  liter, liters, litre, litres, mpg, (owe|owes) me, cash,
  (make|made|earn|earned|take|took|) (off|off of|from) me`;

const FUTURE = `will, ill, gonna, going to (make|earn|spend|hit|reach|be), tomorrow, next, forecast, predict,
  projected, projection, expect, on pace`;

/** Real words that are one edit from a known word, and phrases that must not be read word by word. */
const UNSUPPORTED = `not, no, never, didnt, dont, havent, wasnt, isnt, cant, wont, if, why, night, nights, nightly,
  tonight, last night, morning, mornings, evening, evenings, afternoon, time, times, price, prices, tires, tyres,
  tools, fines, rent, rental, earlier, early, older, lately, recently, recent, weather, median, commute, personal,
  dead, empty, waiting, walking, packing, parked, charged, charges, changing, learn, learned, sending, speeding, speed,
  (what|how) about, how do i, how long have i been, may i, calculated, (on|from|for|with|of) (that|it), mind, hear,
  ours, drivers, driver, rider, riders, worker, workers, country, lost, eats, eat, (all|any|every) other,
  (the|and|versus|to|than|with|or) other (expenses|costs|spending|things|stuff),
  (a|per) weekend, (average|typical) payout`;

/** A platform that the user has not added must not be corrected to another word (Shipt, shift). */
const PLATFORM_NAMES = 'uber, lyft, bolt, wolt, shipt, spark, grab, skip, flex, stuart, roadie, favor, porter, veho';

export const OTHER_PHRASES: LexiconEntry[] = [
  [{}, FILLERS],
  [{ error: 'advice' }, ADVICE],
  [{ error: 'notRecorded' }, NOT_RECORDED],
  [{ error: 'future' }, FUTURE],
  [{ error: 'unknownWord' }, `${UNSUPPORTED}, ${PLATFORM_NAMES}`],
];
