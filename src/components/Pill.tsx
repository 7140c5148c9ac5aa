import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, usePalette, type ColorName } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const colorsByTone = {
  neutral: { fill: 'inset', content: 'textSecondary' },
  accent: { fill: 'accentTint', content: 'accent' },
  success: { fill: 'success', content: 'onSuccess' },
  error: { fill: 'errorTint', content: 'error' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface PillProps {
  label: string;
  tone?: keyof typeof colorsByTone;
  icon?: IconSource;
}

/** A short status or fact. It is not a control. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  const palette = usePalette();
  const { fill, content } = colorsByTone[tone];
  return (
    <View style={[styles.pill, { backgroundColor: palette[fill] }]}>
      {icon && <Icon source={icon} size={14} color={content} strokeWidth={2.5} />}
      <Text variant="label" color={content} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xxs,
  },
  label: { flexShrink: 1 },
});
