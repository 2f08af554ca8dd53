import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { TransactionType } from '@roadtally/domain/records/ledger';
import type { PeriodKind } from '@roadtally/domain/time/periods';
import type { ComponentType } from 'react';

export interface LedgerFilter {
  type?: TransactionType;
  platformId?: string | null;
  categoryId?: string | null;
  /** `date` is any YYYY-MM-DD day of the period. */
  period?: { kind: PeriodKind; date: string };
}

export type TabParams = {
  Home: undefined;
  /** `requestedAt` distinguishes a repeated request for the same filter. */
  Ledger: { filter: LedgerFilter; requestedAt: number } | undefined;
  Shifts: undefined;
  Vehicle: undefined;
  More: undefined;
};

// Each feature adds its routes to this interface in its own routes.ts.
declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabParams> | undefined;
    }
  }
}

export type RouteName = keyof ReactNavigation.RootParamList;
export type StackParams = { [Name in RouteName]: ReactNavigation.RootParamList[Name] };
export type StackNavigation = NativeStackNavigationProp<StackParams>;

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<StackParams, Name>;
  navigation: StackNavigation;
}

export type ScreenMap = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
