import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';

import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-theme';

// By default the list keeps its scroll anchor, which would hide a row inserted at the top.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A virtualized list for a `Screen` with `isScrollable={false}`. It scrolls to the top when `resetKey` changes. */
export function VirtualList<Item>({ resetKey, ...props }: FlashListProps<Item> & { resetKey?: string }): ReactNode {
  const { gutter } = useLayout();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (resetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: SPACING.xl }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}
