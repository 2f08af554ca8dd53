import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, useWindowDimensions } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-theme';

// A little more than a row's height, because the header and the tab bar take part of the screen.
const SCREEN_HEIGHT_PER_ROW = 76;
// In screen heights, centered on the visible one.
const WINDOW_SIZE = 11;

/** A virtualized list for a `Screen` with `isScrollable={false}`. */
export function VirtualList<Item>(props: FlatListProps<Item>): ReactNode {
  const { gutter } = useLayout();
  const { height } = useWindowDimensions();
  return (
    <FlatList
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: SPACING.xl }}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={Math.floor(height / SCREEN_HEIGHT_PER_ROW)}
      windowSize={WINDOW_SIZE}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}
