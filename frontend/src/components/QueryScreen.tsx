import type { ReactNode } from 'react';

import { QueryView, type QueryViewProps } from './QueryView';
import { Screen } from './Screen';

/** For screens whose header or footer needs the data: `children` renders its own Screen. */
export function QueryScreen<Data>({ title, query, children }: QueryViewProps<Data> & { title: string }): ReactNode {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
