import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing, useStyles, type Palette } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label' | 'testID'> {
  /** `hero` is tinted. `list` holds `ListRow`s, which bring their own vertical padding. */
  variant?: 'plain' | 'hero' | 'list';
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({ variant = 'plain', onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, styles[variant], style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      backgroundColor: palette.card,
      borderColor: palette.border,
      borderCurve: 'continuous',
      borderRadius: radii.lg,
      borderWidth: StyleSheet.hairlineWidth,
      paddingHorizontal: spacing.md,
    },
    plain: { gap: spacing.sm, paddingVertical: spacing.md },
    hero: { backgroundColor: palette.hero, gap: spacing.sm, paddingVertical: spacing.md },
    list: { paddingVertical: spacing.xs },
  });
