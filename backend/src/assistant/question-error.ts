export type QuestionErrorCode =
  | 'advice'
  | 'unknownWord'
  | 'notRecorded'
  | 'unsupported'
  | 'ambiguousName'
  | 'ambiguousDate'
  | 'invalidDate'
  | 'future'
  | 'limitOrGoal'
  | 'otherLimitPeriod'
  | 'expensesByPlatform';

/** Thrown when a question must not be answered with a figure. `phrase` is the text that caused it. */
export class QuestionError extends Error {
  constructor(
    readonly code: QuestionErrorCode,
    readonly phrase = '',
  ) {
    super(`Question rejected with code ${code}`);
  }
}

export function assertSupported(condition: boolean): asserts condition {
  if (!condition) throw new QuestionError('unsupported');
}
