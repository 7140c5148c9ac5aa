import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconSource } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/services/ServicesContext';
import { radii, useStyles, type Palette } from '@/theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  icon: IconSource;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A setting whose whole row is the switch, since the platform's own is under 44 points high. */
export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const { haptics } = useServices();
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  function toggleValue(): void {
    haptics.play('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={toggleValue}
    >
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      backgroundColor: palette.outline,
      borderRadius: radii.pill,
      padding: TRACK_PADDING,
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    },
    activeTrack: { backgroundColor: palette.accentFill },
    thumb: {
      backgroundColor: palette.onAccent,
      borderRadius: radii.pill,
      height: THUMB_SIZE,
      width: THUMB_SIZE,
    },
  });
