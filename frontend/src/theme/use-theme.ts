import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { COMPACT_MAX_WIDTH, SPACING, TABLET_MIN_WIDTH } from './metrics';

export const IsDarkContext = createContext(false);

export function useColors(): Colors {
  return use(IsDarkContext) ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the style sheet for the current color scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));
  return function useStyles() {
    return use(IsDarkContext) ? darkStyles : lightStyles;
  };
}

interface Layout {
  isTablet: boolean;
  /** True on a narrow phone, or when large text makes a normal phone equally tight. */
  isCompact: boolean;
  gutter: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale <= COMPACT_MAX_WIDTH;
  return { isTablet: width >= TABLET_MIN_WIDTH, isCompact, gutter: isCompact ? SPACING.md : SPACING.xl };
}
