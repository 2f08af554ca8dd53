import type { ReactNode } from 'react';

import { CONTROL_HEIGHT, RADII, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { Icon, IconTile } from './Icon';
import type { ChoiceProps } from './option';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Full-width radio cards. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selected]}
          >
            {option.icon && <IconTile name={option.icon} size={34} />}
            <Stack gap="none" fill>
              <Text variant="strong" color={isSelected ? 'accent' : 'text'}>
                {option.label}
              </Text>
              {!!option.description && (
                <Text variant="caption" color="secondary">
                  {option.description}
                </Text>
              )}
            </Stack>
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              color={isSelected ? 'accent' : 'secondary'}
            />
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentFill },
}));
