import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { spacing, textStyles, usePalette } from '@/theme';

import { Field, type FieldProps } from './Field';
import { getInputBoxStyle } from './inputBoxStyle';
import { getMaxFontScale } from './Text';

export type TextFieldProps = FieldProps & Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'>;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          getInputBoxStyle(palette, { isFocused, hasError: Boolean(error) }),
          styles.input,
          { color: palette.text },
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    // No lineHeight: iOS sets a single-line input off centre with one.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
