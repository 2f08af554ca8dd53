import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_500Medium, Inter_600SemiBold, Inter_800ExtraBold };

// Android ignores fontWeight for custom fonts, so each weight is its own family.
const MEDIUM = 'Inter_500Medium';
const SEMIBOLD = 'Inter_600SemiBold';
const EXTRA_BOLD = 'Inter_800ExtraBold';

export const TEXT_VARIANTS = {
  hero: { fontFamily: EXTRA_BOLD, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  figure: { fontFamily: EXTRA_BOLD, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  heading: { fontFamily: EXTRA_BOLD, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  strong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16, letterSpacing: 0.9, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
