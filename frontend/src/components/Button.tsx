import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { createStyles, useColors } from '@/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { text: 'onFill', pressed: 'accentFillPressed' },
  secondary: { text: 'text', pressed: 'muted' },
  danger: { text: 'onFill', pressed: 'dangerFillPressed' },
  text: { text: 'accent', pressed: 'accentTint' },
  dangerText: { text: 'danger', pressed: 'dangerTint' },
} as const satisfies Record<string, Record<'text' | 'pressed', ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  size?: 'regular' | 'small';
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  size = 'regular',
  fill,
  isBusy,
  isDisabled,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { text, pressed } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.base, styles[size], styles[variant], fill && styles.fill, isDisabled && styles.disabled]}
      pressedStyle={{ backgroundColor: colors[pressed], transform: [{ scale: 0.985 }] }}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={variant === 'secondary' ? 'accent' : text} />
      )}
      <Text variant={size === 'small' ? 'label' : 'strong'} color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  regular: { minHeight: CONTROL_HEIGHT },
  small: { minHeight: MIN_TOUCH_SIZE },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerFill },
  text: { minHeight: MIN_TOUCH_SIZE },
  dangerText: { minHeight: MIN_TOUCH_SIZE },
  fill: { flex: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
