import type { ReactNode } from 'react';

import { CONTROL_HEIGHT, RADII, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Highlights a value that the user should check. */
  warning?: string;
  error?: string;
}

function FieldMessage({ hint, warning, error }: Omit<FieldProps, 'label'>): ReactNode {
  const message = error ?? warning;
  if (message === undefined)
    return (
      !!hint && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )
    );
  const color = error === undefined ? 'warning' : 'danger';
  return (
    <Row gap="xs" align="flex-start" role={error === undefined ? undefined : 'alert'}>
      <Icon name={error === undefined ? 'warning' : 'alert-circle'} size={16} color={color} />
      <Text variant="label" color={color} fill>
        {message}
      </Text>
    </Row>
  );
}

/** A label above a control, with its hint, warning or error below. */
export function Field({ label, children, ...messages }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack style={{ gap: 6 }}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldMessage {...messages} />
    </Stack>
  );
}

/** A field that shows `text` and opens a picker. */
export function PickerField({
  text,
  icon,
  onPress,
  ...field
}: FieldProps & { text: string; icon?: IconName; onPress: () => void }): ReactNode {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={() => onPress()}
        style={[styles.box, !!field.warning && styles.warning, !!field.error && styles.invalid]}
      >
        {icon && <Icon name={icon} color="accent" />}
        <Text variant="strong" numberOfLines={2} fill>
          {text}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accentFill, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  warning: { borderColor: colors.warningFill, backgroundColor: colors.warningTint },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 3px ${colors.dangerTint}` },
}));
