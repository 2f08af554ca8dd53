import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

interface ListSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list; consecutive segments look like a single ListCard. */
export function ListSegment({ isFirst, isLast, children }: ListSegmentProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  segment: { borderColor: colors.border, borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
