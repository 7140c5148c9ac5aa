import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useStyles, type Palette } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few options. */
export function ChipGroup<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Text variant="calloutStrong" color={isSelected ? 'accent' : 'text'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    chip: {
      backgroundColor: palette.card,
      borderColor: palette.track,
      borderRadius: radii.pill,
      borderWidth: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
    },
    selectedChip: { backgroundColor: palette.accentTint, borderColor: palette.accent },
  });
