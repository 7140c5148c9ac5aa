import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { layout, radii, spacing, usePalette, type ColorName } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useExclusiveAction, type Action } from './useExclusiveAction';

interface ButtonColors {
  fill: ColorName | null;
  content: ColorName;
}

const colorsByVariant = {
  primary: { fill: 'accentFill', content: 'onAccent' },
  secondary: { fill: 'track', content: 'text' },
  destructive: { fill: 'error', content: 'onError' },
  plain: { fill: null, content: 'accent' },
  plainDestructive: { fill: null, content: 'error' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof colorsByVariant;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: Action;
  variant?: ButtonVariant;
  icon?: IconSource;
  isDisabled?: boolean;
  /** Shows the spinner for work that something other than `onPress` started. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const colors = colorsByVariant[variant];
  return isDisabled ? { fill: colors.fill && 'selected', content: 'textMuted' } : colors;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { isRunning, runAction } = useExclusiveAction(onPress);
  const isBusy = isLoading || isRunning;
  const { fill, content } = getButtonColors(variant, isDisabled);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => runAction()}
      style={[styles.button, fill && { backgroundColor: palette[fill] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {!isBusy && icon && <Icon source={icon} color={content} />}
      <Text variant="button" color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderCurve: 'continuous',
    borderRadius: radii.lg,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: layout.controlHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
