import type { DateRange } from '../query';

export interface DateContext {
  /** The current time in the user's time zone. */
  today: Date;
  /** From the first record until today. */
  allTime: DateRange;
  /** The range named earlier in the same question. */
  previous?: DateRange;
}

export interface DateRule {
  /** A regular expression source. Words are spelled out, because they also feed the spelling vocabulary. */
  pattern: string;
  /** Set for a phrase that recurs ("Monday", "March"); it resolves to the latest one on or before `reference`. */
  cycle?: 'weeks' | 'months' | 'years';
  resolve: (captures: (string | undefined)[], context: DateContext & { reference: Date }) => DateRange;
}
