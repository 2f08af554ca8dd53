export const LIGHT_COLORS = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  muted: '#EEF2F7',
  border: '#E5E7EB',
  inputBorder: '#C5CDD9',
  text: '#111827',
  secondary: '#586579',
  accent: '#3559C7',
  accentFill: '#4468DC',
  accentFillPressed: '#3559C7',
  accentTint: '#E4ECFF',
  onFill: '#FFFFFF',
  positive: '#15753A',
  positiveFill: '#16A34A',
  positiveTint: '#DCFCE7',
  warning: '#92400E',
  warningFill: '#D97706',
  warningTint: '#FEF3C7',
  danger: '#BE1E1E',
  dangerFill: '#DC2626',
  dangerFillPressed: '#B91C1C',
  dangerTint: '#FEECEC',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.05)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  page: '#0B1120',
  card: '#151D2F',
  muted: '#222C42',
  border: '#273249',
  inputBorder: '#43506B',
  text: '#F1F5F9',
  secondary: '#A2AFC4',
  accent: '#9DB4FF',
  accentFill: '#4468DC',
  accentFillPressed: '#3559C7',
  accentTint: '#1F2C56',
  onFill: '#FFFFFF',
  positive: '#5FD68D',
  positiveFill: '#2FB866',
  positiveTint: '#123524',
  warning: '#FBC456',
  warningFill: '#E9A020',
  warningTint: '#3A2B0E',
  danger: '#FF9494',
  dangerFill: '#DC2626',
  dangerFillPressed: '#B91C1C',
  dangerTint: '#40191D',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

/** A meaning, with its colors for text, solid fills and tinted backgrounds. */
export const TONES = {
  accent: { text: 'accent', fill: 'accentFill', tint: 'accentTint' },
  positive: { text: 'positive', fill: 'positiveFill', tint: 'positiveTint' },
  warning: { text: 'warning', fill: 'warningFill', tint: 'warningTint' },
  danger: { text: 'danger', fill: 'dangerFill', tint: 'dangerTint' },
  neutral: { text: 'secondary', fill: 'secondary', tint: 'muted' },
} as const satisfies Record<string, Record<'text' | 'fill' | 'tint', ColorName>>;

export type Tone = keyof typeof TONES;

/** White text has at least 4.5:1 contrast on each. */
export const PLATFORM_COLORS = {
  blue: '#3B63DD',
  red: '#D12F3F',
  teal: '#0E7F78',
  purple: '#8345D6',
  orange: '#C2510C',
  pink: '#C72A7E',
  green: '#2E7D32',
  slate: '#5B6B84',
} as const;

export function getNextPlatformColor(platformCount: number): string {
  const colors = Object.values(PLATFORM_COLORS);
  return colors[platformCount % colors.length] ?? PLATFORM_COLORS.blue;
}
