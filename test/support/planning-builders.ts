import type { Budget, GoalContribution, SavingsGoal } from '@roadtally/domain/records/planning';
import type { DocumentRecord } from '@roadtally/domain/records/vehicles';

import { buildChange } from './builders';

/** A monthly limit of 100.00 on all expenses, with its alert at 80%. */
export function buildBudget(fields: Partial<Budget> = {}) {
  return buildChange('budget', { period: 'month', limitMinor: 10_000, ...fields });
}

/** A goal of 4,000.00 with its reminder on Monday at 09:00. */
export function buildGoal(fields: Partial<SavingsGoal> = {}) {
  return buildChange('savingsGoal', { name: 'New tyres', targetMinor: 400_000, ...fields });
}

export function buildContribution(goalId: string, amountMinor: number, fields: Partial<GoalContribution> = {}) {
  return buildChange('goalContribution', { goalId, amountMinor, date: new Date().toISOString(), ...fields });
}

/** An insurance document with a 14-day reminder. */
export function buildInsurance(expiresAt: string, fields: Partial<DocumentRecord> = {}) {
  return buildChange('documentRecord', { kind: 'insurance', title: 'Insurance', expiresAt, ...fields });
}
