import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, useStyles, type ColorName, type Palette } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { useExclusiveAction, type Action } from './useExclusiveAction';

interface IconButtonProps {
  icon: IconSource;
  accessibilityLabel: string;
  onPress: Action;
  variant?: 'filled' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'filled',
  color = 'text',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles(createStyles);
  const { runAction } = useExclusiveAction(onPress);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => runAction()}
      style={[styles.button, variant === 'filled' && styles.filled, isDisabled && styles.disabled]}
    >
      <Icon source={icon} size={22} color={color} />
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
    filled: { backgroundColor: palette.card, borderColor: palette.border, borderWidth: 1 },
    disabled: { opacity: 0.3 },
  });
