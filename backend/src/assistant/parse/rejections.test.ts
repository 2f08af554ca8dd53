import { MAX_QUESTION_LENGTH } from '@roadtally/domain/records/chat';
import { createDefaultCategories } from '@roadtally/domain/records/default-categories';
import { getPeriod } from '@roadtally/domain/time/periods';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LEXICON } from '../lexicon/lexicon';
import { DATE_WORDS } from '../periods/match-range';
import { QuestionError } from '../question-error';
import { parseQuestion } from './parse-question';

const TODAY = new Date(2026, 5, 17, 18);

/** Returns null when the question parses. Any error other than a QuestionError fails the test. */
function getErrorCode(question: string, platformNames = ['Uber', 'Lyft']) {
  try {
    parseQuestion(question, {
      today: TODAY,
      allTime: getPeriod('year', TODAY),
      currency: 'USD',
      platforms: platformNames.map((name) => ({ id: name, name })),
      categories: createDefaultCategories((key) => key),
      goals: ['Tax', 'New phone'].map((name) => ({ id: name, name })),
    });
    return null;
  } catch (error) {
    if (error instanceof QuestionError) return error.code;
    throw error;
  }
}

const QUESTIONS_BY_CODE = {
  advice: `Should I quit Lyft? | can I deduct my mileage | how much tax do I owe | is uber worth it | what do I invest in |
    how can I make more money | is it legal to drive 14 hours | how much should I save for tax | Can I afford a new car? |
    how much do I need to set aside for tax | do I need commercial insurance | is my insurance deductable |
    can I write off my phone | what did I earn last week and shuold I work more`,
  notRecorded: 'how much did I make in tips | how many deliveries did I do | how many gallons did I buy',
  unknownWord: `how much did I make on Uber Eats | how much did i make on shipt | what did I not earn on uber |
    how much did I spend on rent | what did I spend on tools | what did I spend on covers | how much did I spend at Shell |
    how many days did I make over 200 | how much did I make last night | what about last week | second best day |
    how do I add an expense | how much did I earn in euros | fuel vs other expenses | how much may I spend |
    did i spend over 2000 on gas | did i make $2000 | how much do i make a weekend | what was my average payout in may`,
  future: 'how much will I make next week | income in December 2026 | what did I earn this Friday',
  limitOrGoal: 'how much is left for the phone',
  ambiguousDate: 'what did I make on 5/6 | income on 03/04/2026',
  invalidDate: 'income on February 30 | income on Monday June 9 | income from May 2026 to March 2026',
  expensesByPlatform: 'how much did I spend on Uber | fuel for Lyft | uber fees',
  unsupported: `how many shifts were only uber in may | hours on both uber and lyft | what was my smallest expense |
    what is my goal for this month | how much did insurance pay out | how much did i get for tolls |
    how much did i make without uber on lyft | what was my hourly on my best day | miles on my top day in may |
    hello | and uber? | what day is it today | how many platforms do I have | income until March |
    how much did I earn this week and spend last week | how much did I spend in total and on fuel |
    uber this week vs lyft last week | income this week vs uber last week | what did I earn and which day was best |
    how much did I earn last week and how much from Uber | how many days did I lose money | how long between shifts |
    how much did I make a week ago today | when is my insurance due | how much did I save on gas |
    last week, did I make more on Monday or Tuesday | where did most of the money end up`,
};

describe.each(Object.entries(QUESTIONS_BY_CODE))('%s', (expectedCode, questions) => {
  it.each(questions.split(/\s*\|\s*/))('%s', (question) => {
    expect(getErrorCode(question)).toBe(expectedCode);
  });
});

describe('names', () => {
  it('does not read "Uber" as "Uber Eats"', () => {
    expect(getErrorCode('how much did I make on Uber', ['Uber Eats'])).toBe('unknownWord');
  });

  it('rejects a name that may be an ordinary word', () => {
    expect(getErrorCode('how much did Go pay', ['Go'])).toBe('ambiguousName');
  });

  it.each(['how much did I make on Go', 'how much did the Go platform pay'])('accepts "%s"', (question) => {
    expect(getErrorCode(question, ['Go'])).toBeNull();
  });
});

describe('properties', () => {
  const OPTIONS = { seed: 1, numRuns: 500 };
  const word = fc.oneof(
    fc.constantFrom(...[...LEXICON].filter(([, token]) => !token.error).map(([phrase]) => phrase)),
    fc.constantFrom(...DATE_WORDS, 'uber', 'fuel', '31st', '2/30', '999', '2026', '0'),
  );
  const sentence = fc.array(word, { maxLength: 8 }).map((words) => words.join(' '));

  it('parses or rejects any text, with any platform name', () => {
    const text = fc.oneof(sentence, fc.string({ unit: 'binary', maxLength: MAX_QUESTION_LENGTH, size: 'max' }));
    fc.assert(
      fc.property(text, fc.oneof(word, fc.string()), (question, name) => {
        expect(() => getErrorCode(question, [name])).not.toThrow();
      }),
      OPTIONS,
    );
  });

  it('never ignores an unknown word', () => {
    fc.assert(
      fc.property(sentence, sentence, (start, end) => getErrorCode(`income ${start} zebra ${end}`) !== null),
      OPTIONS,
    );
  });

  it.each(['may 1 and ', 'mon, ', '1 to ', '(', '\ufdfa'])(
    'terminates on "%s" repeated to the length limit',
    (part) => {
      expect(getErrorCode(''.padEnd(MAX_QUESTION_LENGTH, part))).not.toBeNull();
    },
  );
});

it.each([
  'how much did I spend on my best day in May',
  'how many hours did I work on my best day',
  'how many miles did I drive in my worst week',
  'where is the cheapest gas near me',
  'what is my phone bill balance',
  'uber and lyft vs bolt in may',
  'how much did uber make off me in may',
])('does not guess a figure for %j', (question) => {
  expect(getErrorCode(question, ['Uber', 'Lyft', 'Bolt'])).not.toBeNull();
});
