import type { DistanceUnit } from '@roadtally/domain/records/fields';
import type { PeriodKind } from '@roadtally/domain/time/periods';

import type { DateRange, Dimension, Measure, NamedIds, Order, RateUnit, WeekdayFilter } from '../query';
import type { QuestionErrorCode } from '../question-error';

export type Verb = 'earn' | 'spend' | 'pay' | 'get' | 'drive' | 'work';
export type Extreme = Order | 'best' | 'worst';
export type Marker =
  | 'after'
  | 'allowance'
  | 'and'
  | 'average'
  | 'breakdown'
  | 'comma'
  | 'compare'
  | 'count'
  | 'exclude'
  | 'frequency'
  | 'goal'
  | 'latestShift'
  | 'limit'
  | 'overview'
  | 'preposition'
  | 'progress'
  | 'remainder'
  | 'saving'
  | 'share'
  | 'source'
  | 'versus'
  | 'when';

interface TokenValues {
  measure: Measure;
  verb: Verb;
  per: RateUnit;
  /** "daily", "weekly": an average, a grouping or a limit's period, depending on the other tokens. */
  cadence: PeriodKind;
  dimension: Dimension;
  superlative: Extreme;
  comparative: Extreme;
  unit: DistanceUnit;
  marker: Marker;
  platform: NamedIds;
  category: NamedIds;
  goal: NamedIds;
  weekdays: WeekdayFilter;
  range: DateRange;
  error: QuestionErrorCode;
}

export type TokenType = keyof TokenValues;

/** The meanings of one phrase. A filler has none; "longest" has both a superlative and a measure. */
export type Token = Partial<TokenValues>;

/** Lists the distinct values of `type`, in order of first appearance. */
export function listValues<Type extends TokenType>(tokens: Token[], type: Type): NonNullable<Token[Type]>[] {
  return removeDuplicates(tokens.map((token) => token[type]).filter((value) => value !== undefined && value !== null));
}

export function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Map(values.map((value) => [JSON.stringify(value), value])).values()];
}

export function hasType(tokens: Token[], ...types: TokenType[]): boolean {
  return tokens.some((token) => types.some((type) => token[type] !== undefined));
}

export function hasMarker(tokens: Token[], ...markers: Marker[]): boolean {
  return tokens.some(({ marker }) => marker !== undefined && markers.includes(marker));
}

export function hasOnly(tokens: Token[], types: TokenType[], markers: Marker[]): boolean {
  const allowedTypes = new Set<string>([...types, 'marker']);
  const allowedMarkers = new Set([...markers, 'and', 'comma', 'preposition', undefined]);
  return tokens.every(
    (token) => allowedMarkers.has(token.marker) && Object.keys(token).every((type) => allowedTypes.has(type)),
  );
}
