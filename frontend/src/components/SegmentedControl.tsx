import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import type { ChoiceProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              color={isSelected ? 'accent' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.button, backgroundColor: colors.muted },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.card, borderColor: colors.inputBorder },
}));
