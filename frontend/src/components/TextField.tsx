import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';
import { useColors } from '@/theme/use-theme';

import { Field, type FieldProps, useFieldStyles } from './Field';
import { MAX_FONT_SCALE } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  size?: 'regular' | 'large';
  leading?: ReactNode;
  trailing?: ReactNode;
  inputRef?: Ref<TextInput>;
}

/** A text input without a visible label, for search boxes and composers. */
export function TextBox({
  label,
  hint,
  warning,
  error,
  onChange,
  size = 'regular',
  leading,
  trailing,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focused,
        !!warning && fieldStyles.warning,
        !!error && fieldStyles.invalid,
      ]}
    >
      {leading}
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? warning ?? hint}
        maxFontSizeMultiplier={size === 'large' ? 1.2 : MAX_FONT_SCALE}
        placeholderTextColor={colors.secondary}
        onChangeText={onChange}
        // iOS scrolls a multiline input above the keyboard only when the input does not scroll itself.
        scrollEnabled={!inputProps.multiline}
        style={[styles.input, styles[size], inputProps.multiline && styles.multiline, { color: colors.text }]}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {trailing}
    </View>
  );
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, hint, warning, error } = props;
  return (
    <Field label={label} hint={hint} warning={warning} error={error}>
      <TextBox {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  // The surrounding box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  regular: { fontFamily: TEXT_VARIANTS.body.fontFamily, fontSize: 16 },
  large: { fontFamily: TEXT_VARIANTS.hero.fontFamily, fontSize: 30 },
  multiline: { textAlignVertical: 'top' },
});
