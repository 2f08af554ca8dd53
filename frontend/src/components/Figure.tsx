import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useMeasuredWidth } from '@/hooks/use-measured-width';
import { TEXT_VARIANTS } from '@/theme/typography';

import { MAX_FONT_SCALE, Text, type TextProps } from './Text';

// The average advance of Inter ExtraBold's digits and separators, in em.
const CHARACTER_WIDTH_EM = 0.62;

interface FigureProps extends Omit<TextProps, 'children'> {
  children: string;
}

/** A number on one line that shrinks to fit, because a wrapped or truncated amount misleads. */
export function Figure({ children, variant = 'figure', ...props }: FigureProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [width, measureWidth] = useMeasuredWidth();
  const fittingSize = width === 0 ? Infinity : width / (children.length * CHARACTER_WIDTH_EM * fontScale);
  return (
    <View style={{ alignSelf: 'stretch' }} onLayout={measureWidth}>
      <Text
        variant={variant}
        numberOfLines={1}
        style={{ fontSize: Math.min(TEXT_VARIANTS[variant].fontSize, fittingSize) }}
        {...props}
      >
        {children}
      </Text>
    </View>
  );
}
