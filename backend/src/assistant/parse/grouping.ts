import { PERIOD_KINDS, type PeriodKind } from '@roadtally/domain/time/periods';

import { hasMarker, hasType, listValues, type Token } from '../lexicon/tokens';

function isCountableUnit(unit: string | undefined): unit is PeriodKind | 'shift' {
  return unit === 'shift' || PERIOD_KINDS.some((kind) => kind === unit);
}

/**
 * Decides whether each "day", "a week" or "monthly" is the divisor of an average ("my average day") or a
 * grouping ("the most in a day").
 */
export function resolveUnitRoles(tokens: Token[]): Token[] {
  const isAverage = hasMarker(tokens, 'average');
  const isRanking = hasType(tokens, 'superlative');
  const lacksDimension = (isRanking || hasMarker(tokens, 'breakdown')) && !hasType(tokens, 'dimension');
  const ranges = listValues(tokens, 'range');

  return tokens.map((token): Token => {
    const { cadence, dimension, per } = token;
    if (cadence !== undefined) {
      if (lacksDimension) return { dimension: cadence };
      if (isAverage || ranges.length === 0 || hasType(tokens, 'dimension')) return { per: cadence };
      return ranges.every((range) => range.kind === cadence) ? {} : { dimension: cadence, marker: 'breakdown' };
    }
    if (lacksDimension && isCountableUnit(per) && !hasMarker(tokens, 'source')) {
      return listValues(tokens, 'platform').length > 1 ? token : { measure: token.measure, dimension: per };
    }
    if (isAverage && isRanking && dimension === 'day') return { dimension: 'weekday' };
    if (isAverage && !isRanking && isCountableUnit(dimension) && !hasType(tokens, 'per', 'cadence')) {
      return { per: dimension };
    }
    return token;
  });
}
