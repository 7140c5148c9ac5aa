import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';

import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { getInputBoxStyle } from '@/components/inputBoxStyle';
import { getMaxFontScale, Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';
import { spacing, textStyles, usePalette } from '@/theme';
import { dailyMinMinutesRange } from '@rules/minimum';

import { stepMinimum } from './stepMinimum';
import type { FormField } from './useTeamForm';

/** The daily minimum, typed or stepped. */
export function MinimumField({
  value,
  error,
  hint,
  onChangeText,
}: FormField & { hint: string }): ReactNode {
  const palette = usePalette();
  const { haptics } = useServices();
  const [isFocused, setIsFocused] = useState(false);

  function stepValue(direction: 'down' | 'up'): void {
    const minutes = stepMinimum(value, direction);
    haptics.play('selection');
    AccessibilityInfo.announceForAccessibility(`${minutes} minutes`);
    onChangeText(String(minutes));
  }

  return (
    <Field label="Daily minimum" hint={hint} error={error}>
      <View
        style={[getInputBoxStyle(palette, { isFocused, hasError: error !== null }), styles.box]}
      >
        <IconButton
          icon={Minus}
          accessibilityLabel="Fewer minutes"
          color="accent"
          isDisabled={value === String(dailyMinMinutesRange.min)}
          onPress={() => stepValue('down')}
        />
        <View style={styles.value}>
          <TextInput
            aria-label="Daily minimum in minutes"
            value={value}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            cursorColor={palette.accent}
            maxFontSizeMultiplier={getMaxFontScale('hero')}
            style={[styles.input, { color: palette.text }]}
          />
          <Text aria-hidden variant="caption" color="textSecondary" isCentered>
            minutes a day
          </Text>
        </View>
        <IconButton
          icon={Plus}
          accessibilityLabel="More minutes"
          color="accent"
          isDisabled={value === String(dailyMinMinutesRange.max)}
          onPress={() => stepValue('up')}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
  input: {
    fontFamily: textStyles.hero.fontFamily,
    fontSize: textStyles.hero.fontSize,
    fontVariant: ['tabular-nums'],
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
    textAlign: 'center',
  },
});
