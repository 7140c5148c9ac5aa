import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from '@/components/Icon';
import { useIsShortScreen } from '@/components/screenSize';
import { Text } from '@/components/Text';
import type { SessionStatus, TrafficLight } from '@/pose/session/sessionTypes';
import { radii, spacing, usePalette, type ColorName } from '@/theme';

import { promptIcons } from '../promptIcons';

interface LightAppearance {
  fill: ColorName;
  content: ColorName;
  /** Replaces the check's own icon. */
  icon?: IconSource;
  description: string;
}

const appearanceByState: Record<TrafficLight, LightAppearance> = {
  red: { fill: 'errorTint', content: 'error', icon: X, description: 'needs fixing' },
  amber: { fill: 'warningTint', content: 'warning', description: 'checking' },
  green: { fill: 'successTint', content: 'success', icon: Check, description: 'good' },
};

interface CheckLightProps {
  label: string;
  icon: IconSource;
  state: TrafficLight;
}

function CheckLight({ label, icon, state }: CheckLightProps): ReactNode {
  const palette = usePalette();
  const isShortScreen = useIsShortScreen();
  const appearance = appearanceByState[state];
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${appearance.description}`}
      style={[styles.light, { backgroundColor: palette[appearance.fill] }]}
    >
      <Icon
        source={appearance.icon ?? icon}
        size={isShortScreen ? 24 : 36}
        color={appearance.content}
        strokeWidth={2.8}
      />
      <Text variant="button" color={appearance.content} isCentered maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

export function CheckLights({ status }: { status: SessionStatus }): ReactNode {
  return (
    <View style={styles.row}>
      <CheckLight label="In frame" icon={promptIcons.outOfFrame} state={status.bodyCheck} />
      <CheckLight label="Light" icon={promptIcons.lowLight} state={status.lightCheck} />
      <CheckLight label="Angle" icon={promptIcons.badAngle} state={status.angleCheck} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  light: {
    alignItems: 'center',
    borderCurve: 'continuous',
    borderRadius: radii.lg,
    flex: 1,
    paddingBottom: spacing.sm,
    paddingTop: spacing.xs,
  },
});
