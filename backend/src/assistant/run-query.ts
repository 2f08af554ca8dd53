import { type ComputeContext, computeFigures, computeMetric, countElapsedPeriods } from './compute/figures';
import { type Group, groupSummary } from './compute/groups';
import { computeGoals, computeLimits } from './compute/planning';
import { computeEntries, computeEntry, rankEntries, selectRankedGroups } from './compute/ranking';
import { isExpenseMeasure, type Metric, type Query, type QueryOf, type Selection } from './query';
import type { AccountSummary } from './summary/account-summary';
import { loadLedgerSummary, type SummarySource } from './summary/ledger-summary';
import { loadBudgetSpending, loadGoalSums } from './summary/planning-summary';
import { describeBriefComparison, describeComparison, describeParts, describeSum } from './wording/comparisons';
import type { Formatter } from './wording/formatter';
import { describeBreakdown, describeRankings } from './wording/groups';
import { listComparisonNotes, listNotes, listRankingNotes } from './wording/notes';
import { describeScope, describeSideName } from './wording/phrases';
import { describeGoals, describeLimits } from './wording/planning';
import { describeLatestShift, describeShare, describeTotals } from './wording/totals';

export interface QueryContext extends SummarySource, ComputeContext {
  account: AccountSummary;
  formatter: Formatter;
}

interface Answer {
  /** The first line is the result. */
  lines: string[];
  notes?: string[];
}

async function runTotals(metrics: Metric[], selection: Selection, context: QueryContext): Promise<Answer> {
  const summary = await loadLedgerSummary(context, selection, metrics);
  const figures = computeFigures(summary, context.today);
  const results = metrics.map((metric) => computeMetric(metric, figures, selection.range, context));
  const calendarDayCount = countElapsedPeriods('day', selection.range, context.allTime);
  return {
    lines: describeTotals(results, selection, calendarDayCount, context.formatter),
    notes: listNotes(metrics, summary.shifts, selection.platforms !== null),
  };
}

async function runLatestShift({ metrics, selection }: QueryOf<'latestShift'>, context: QueryContext): Promise<Answer> {
  const summary = await loadLedgerSummary(context, selection, metrics, 'shift');
  const group = groupSummary(summary, 'shift', context.account).at(-1);
  const entries = group ? metrics.map((metric) => computeEntry(group, metric, selection.range, context)) : [];
  return {
    lines: describeLatestShift(entries, selection, context.formatter),
    notes: listNotes(metrics, group?.shifts ?? [], selection.platforms !== null),
  };
}

async function runBreakdown(query: QueryOf<'breakdown'>, context: QueryContext): Promise<Answer> {
  const { metrics, selection, dimension } = query;
  const summary = await loadLedgerSummary(context, selection, metrics, dimension);
  const groups = groupSummary(summary, dimension, context.account);
  const lines = metrics.flatMap((metric) => {
    const total = computeMetric(metric, computeFigures(summary, context.today), selection.range, context);
    const entries = computeEntries(groups, metric, selection.range, context);
    if (dimension === 'platform' || dimension === 'category')
      entries.sort((left, right) => Number(right.value) - Number(left.value));
    return describeBreakdown(total, entries, selection, context.formatter);
  });
  return { lines, notes: listNotes(metrics, summary.shifts, dimension === 'platform' || selection.platforms !== null) };
}

async function runRanking(query: QueryOf<'ranking'>, context: QueryContext): Promise<Answer> {
  const { rankings, selection, dimension } = query;
  const metrics = rankings.map((ranking) => ranking.metric);
  const summary = await loadLedgerSummary(context, selection, metrics, dimension);
  const groups = groupSummary(summary, dimension, context.account);
  const results = rankings.map((ranking) => ({
    ...ranking,
    ...rankEntries(
      computeEntries(selectRankedGroups(groups, ranking, context), ranking.metric, selection.range, context),
      ranking.order,
    ),
  }));
  return {
    lines: describeRankings(results, query, context.formatter),
    notes: [
      ...listRankingNotes(query),
      ...listNotes(metrics, summary.shifts, dimension === 'platform' || selection.platforms !== null),
    ],
  };
}

async function runComparison(query: QueryOf<'comparison'>, context: QueryContext): Promise<Answer> {
  const { metrics, sides, axis, selection, isSum } = query;
  const { formatter } = context;
  const groups = await Promise.all(
    sides.map(async (side): Promise<Group & Pick<Selection, 'range'>> => {
      const subject = axis === 'range' ? side.range : describeSideName(side, axis);
      return { ...(await loadLedgerSummary(context, side, metrics)), subject, range: side.range };
    }),
  );
  const sections = metrics.map(async (metric, index) => {
    const entries = groups.map((group) => computeEntry(group, metric, group.range, context));
    if (isSum && axis !== 'range') {
      const { lines } = await runTotals([metric], selection, context);
      return [
        ...lines,
        ...(axis === 'categories' && !isExpenseMeasure(metric.measure) ? [] : describeParts(entries, formatter)),
      ];
    }
    const scope = describeScope(metric.measure, { ...selection, [axis]: undefined }, formatter);
    const isAdditive =
      metric.per === null && metric.measure !== 'largestExpense' && entries.every(({ value }) => value !== null);
    if (isSum && isAdditive) return describeSum(metric, entries, scope, formatter);
    if (index > 0) return [describeBriefComparison(metric, entries, formatter)];
    return describeComparison(metric, entries, rankEntries(entries, 'highest'), scope, formatter);
  });
  const shifts = groups.flatMap((group) => group.shifts);
  return {
    lines: (await Promise.all(sections)).flat(),
    notes: [...listComparisonNotes(query, context.today), ...listNotes(metrics, shifts, selection.platforms !== null)],
  };
}

async function runShare(query: QueryOf<'share'>, context: QueryContext): Promise<Answer> {
  const { part, whole, selection } = query;
  const metrics = [{ measure: part, per: null }];
  const [partSummary, wholeSummary] = await Promise.all([
    loadLedgerSummary(context, selection, metrics),
    loadLedgerSummary(context, { ...selection, platforms: null, categories: null, weekdays: null }, metrics),
  ]);
  const partValue = computeFigures(partSummary, context.today)[part];
  const wholeValue = computeFigures(wholeSummary, context.today)[whole];
  return {
    lines: describeShare(query, partValue, wholeValue, context.formatter),
    notes: listNotes(metrics, partSummary.shifts, selection.platforms !== null),
  };
}

async function runLimits(query: QueryOf<'limits'>, context: QueryContext): Promise<Answer> {
  const results = computeLimits(query, await loadBudgetSpending(context, query.date), context.today);
  return { lines: describeLimits(query, results, context.account.categories, context.formatter) };
}

async function runGoals(query: QueryOf<'goals'>, context: QueryContext): Promise<Answer> {
  const results = computeGoals(query, context.account.goals, await loadGoalSums(context, query.range), context.today);
  return { lines: describeGoals(query, results, context.formatter) };
}

/** Loads the summary that `query` needs, computes its figures and words them. */
export function runQuery(query: Query, context: QueryContext): Promise<Answer> {
  switch (query.type) {
    case 'totals':
      return runTotals(query.metrics, query.selection, context);
    case 'latestShift':
      return runLatestShift(query, context);
    case 'breakdown':
      return runBreakdown(query, context);
    case 'ranking':
      return runRanking(query, context);
    case 'comparison':
      return runComparison(query, context);
    case 'share':
      return runShare(query, context);
    case 'limits':
      return runLimits(query, context);
    case 'goals':
      return runGoals(query, context);
  }
}
