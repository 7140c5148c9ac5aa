import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Fade } from '@/components/Fade';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { Illustration } from '@/components/Illustration';
import { useIsShortScreen } from '@/components/screenSize';
import { StatusMessage } from '@/components/StatusMessage';
import { Text } from '@/components/Text';
import { exerciseGuides } from '@/features/exercises/exerciseGuides';
import type { SessionStatus } from '@/pose/session/sessionTypes';
import { layout, spacing, usePalette, useStyles, type Palette } from '@/theme';
import type { Exercise } from '@rules/exercises';

import { Scrim } from '../camera/Scrim';
import type { Camera } from '../camera/useCamera';
import { cameraProblems } from './cameraProblems';
import { Countdown } from './Countdown';

interface SetupOverlayProps {
  exercise: Exercise;
  status: SessionStatus;
  camera: Camera;
}

function getHint({ setupHint, phase, canBegin }: SessionStatus): string {
  if (setupHint) return setupHint.text;
  if (phase === 'countdown') return 'Get ready';
  return canBegin ? 'All set' : 'Stay there';
}

function LoadingMessage({ exercise }: { exercise: Exercise }): ReactNode {
  const palette = usePalette();
  const { distanceMinM, distanceMaxM } = exerciseGuides[exercise];
  return (
    <StatusMessage
      drawing={<ExerciseFigure exercise={exercise} size={148} />}
      title="Getting ready to count"
      message={`Stand your phone upright, ${distanceMinM}–${distanceMaxM} m away, where it can see your whole body.`}
    >
      <ActivityIndicator aria-label="Loading" color={palette.accent} />
    </StatusMessage>
  );
}

/** Lies over the camera picture during setup, or covers it while there is none. */
export function SetupOverlay({ exercise, status, camera }: SetupOverlayProps): ReactNode {
  const styles = useStyles(createStyles);
  const isShortScreen = useIsShortScreen();

  if (camera.status === 'ready') {
    return (
      <>
        <Scrim edge="bottom" style={styles.hint}>
          <Text
            variant={isShortScreen ? 'metric' : 'screenTitle'}
            isCentered
            allowFontScaling={false}
          >
            {getHint(status)}
          </Text>
        </Scrim>
        {status.countdownSeconds !== null && (
          <Countdown remainingSeconds={status.countdownSeconds} />
        )}
      </>
    );
  }

  const problem = cameraProblems[camera.status];
  return (
    <View style={styles.cover}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.coverContent}>
        {camera.status === 'modelLoading' && <LoadingMessage exercise={exercise} />}
        {problem && (
          <StatusMessage
            drawing={<Illustration icon={problem.icon} />}
            title={problem.title}
            message={problem.message}
          />
        )}
      </ScrollView>
      <Fade edge="bottom" style={styles.coverFade} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    hint: { paddingHorizontal: spacing.xxl },
    cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.screen },
    coverContent: { flexGrow: 1, paddingHorizontal: layout.gutter, paddingVertical: spacing.xs },
    coverFade: { height: spacing.md, marginTop: -spacing.md },
  });
