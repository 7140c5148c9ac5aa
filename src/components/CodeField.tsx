import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { CODE_LENGTH, normalizeCode } from '@rules/input';

import { radii, spacing, usePalette } from '@/theme';

import { Field, type FieldProps } from './Field';
import { getInputBoxStyle } from './inputBoxStyle';
import { Text } from './Text';

interface CodeFieldProps
  extends FieldProps, Pick<TextInputProps, 'autoComplete' | 'autoFocus' | 'onSubmitEditing'> {
  /** Up to six ASCII digits. */
  value: string;
  onChange: (code: string) => void;
  ref?: Ref<TextInput>;
}

/** Returns the code in typed or pasted `text`, which may be a whole message around it. */
function extractCode(text: string): string {
  const digitRuns: string[] = normalizeCode(text).match(/\d+/g) ?? [];
  return (
    digitRuns.find((run) => run.length === CODE_LENGTH) ?? digitRuns.join('').slice(0, CODE_LENGTH)
  );
}

/** Six boxes under one invisible input, so that paste, autofill and screen readers work. */
export function CodeField({
  label,
  hint,
  error,
  value,
  onChange,
  ...inputProps
}: CodeFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text: string): void {
    // A whole code that is pasted beside earlier digits replaces them.
    const insertedCode = extractCode(text.replace(value, ''));
    const code = insertedCode.length === CODE_LENGTH ? insertedCode : extractCode(text);
    if (code !== value) onChange(code);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                getInputBoxStyle(palette, {
                  isFocused: isFocused && index === activeIndex,
                  hasError: Boolean(error),
                }),
                styles.box,
              ]}
            >
              <Text variant="screenTitle" isTabular>
                {value.charAt(index)}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          style={styles.input}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: {
    alignItems: 'center',
    borderRadius: radii.sm,
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
  },
  // iOS sends no touches to a view with an opacity under 0.01. The opacity also hides the caret,
  // whereas `caretHidden` would remove the Paste menu.
  input: { ...StyleSheet.absoluteFill, color: 'transparent', opacity: 0.02 },
});
