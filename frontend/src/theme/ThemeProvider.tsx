import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { IsDarkContext } from './use-theme';

/** Subscribes to the system's color scheme once, instead of once per component. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}
