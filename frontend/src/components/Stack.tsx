import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type Spacing } from '@/theme/metrics';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

/** Lays children out vertically. */
export function Stack({ gap = 'md', align, justify, fill, style, ...props }: StackProps): ReactNode {
  return (
    <View
      style={[{ gap: SPACING[gap], alignItems: align, justifyContent: justify }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}

/** Lays children out horizontally, centered on the cross axis. */
export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} {...props} />;
}
