import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  dotColor?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  dotColor,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const iconColor = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      <Text variant="label" color={isSelected ? 'accent' : 'text'} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={iconColor} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // The thicker border marks the selection without relying on color; the padding keeps the width.
  selected: {
    borderWidth: 2,
    paddingHorizontal: SPACING.md - 1,
    borderColor: colors.accentFill,
    backgroundColor: colors.accentTint,
  },
  dot: { width: 10, height: 10, borderRadius: RADII.round },
  label: { flexShrink: 1 },
}));
