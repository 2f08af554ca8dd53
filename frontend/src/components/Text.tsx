import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/use-theme';

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, fill, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, align && styles[align], fill && styles.fill, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  fill: { flex: 1 },
});
