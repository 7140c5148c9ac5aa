import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { radii, useStyles, type Palette } from '@/theme';

import { Pop } from '../Pop';

const DISC_SIZE = 176;

export function Countdown({ remainingSeconds }: { remainingSeconds: number }): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <Pop trigger={remainingSeconds} peakScale={1.25}>
      <View
        accessible
        role="timer"
        aria-label={`Starting in ${remainingSeconds}`}
        style={styles.disc}
      >
        <Text variant="timer" color="onSuccess" isCentered style={styles.digit}>
          {remainingSeconds}
        </Text>
      </View>
    </Pop>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    disc: {
      alignSelf: 'center',
      backgroundColor: palette.success,
      borderRadius: radii.pill,
      height: DISC_SIZE,
      justifyContent: 'center',
      width: DISC_SIZE,
    },
    digit: { letterSpacing: 0 },
  });
