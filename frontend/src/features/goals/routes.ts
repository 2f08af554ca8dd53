import type { ContributionDirection } from './data/contribution-form';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      GoalDetail: { goalId: string };
      /** Without parameters, it adds a goal. */
      GoalEditor: { goalId: string } | undefined;
      ContributionEditor: { goalId: string } & ({ contributionId: string } | { direction: ContributionDirection });
    }
  }
}
