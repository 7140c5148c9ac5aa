import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, usePalette, type ColorName } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const appearanceByTone = {
  neutral: { fill: 'selected', iconColor: 'textSecondary', icon: Info },
  success: { fill: 'successTint', iconColor: 'success', icon: CircleCheck },
  warning: { fill: 'warningTint', iconColor: 'warning', icon: CircleAlert },
  error: { fill: 'errorTint', iconColor: 'error', icon: CircleAlert },
} satisfies Record<string, { fill: ColorName; iconColor: ColorName; icon: IconSource }>;

interface NoticeProps {
  message: string;
  tone?: keyof typeof appearanceByTone;
  icon?: IconSource;
  action?: { label: string; onPress: () => void };
}

/** An inline message about the state of a screen, such as offline or a failed save. */
export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const palette = usePalette();
  const appearance = appearanceByTone[tone];
  useAnnouncement(tone === 'neutral' ? null : message);
  return (
    <View style={[styles.notice, { backgroundColor: palette[appearance.fill] }]}>
      <Icon source={icon ?? appearance.icon} color={appearance.iconColor} />
      <Text role={tone === 'error' ? 'alert' : undefined} variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" isCentered style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderCurve: 'continuous',
    borderRadius: radii.md,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
