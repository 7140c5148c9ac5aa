import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { SessionStatus } from '@/pose/session/sessionTypes';
import { layout, spacing, useStyles, type Palette } from '@/theme';

import { Scrim } from '../camera/Scrim';
import type { DailyGoal } from '../useDailyGoal';
import { Banner } from './Banner';
import { Counter } from './Counter';
import { EffectiveTimer } from './EffectiveTimer';
import { getBanner } from './getBanner';
import { GOAL_RING_SIZE, GoalRing } from './GoalRing';

interface WorkoutOverlayProps {
  status: SessionStatus;
  goal: DailyGoal | null;
  holdStartSeconds: number;
}

/** Lies over the camera picture while the session runs or is paused. */
export function WorkoutOverlay({ status, goal, holdStartSeconds }: WorkoutOverlayProps): ReactNode {
  const styles = useStyles(createStyles);
  const { width } = useSafeAreaFrame();
  const { phase, effectiveSeconds, isCounting, reps } = status;
  const banner = getBanner(status, goal);
  return (
    <>
      {phase === 'paused' && <View style={styles.stoppedPicture} />}
      <Scrim edge="top">
        <EffectiveTimer effectiveSeconds={effectiveSeconds} isCounting={isCounting} />
      </Scrim>
      <Scrim edge="bottom" style={styles.figures}>
        <Counter
          reps={reps}
          heldSeconds={effectiveSeconds - holdStartSeconds}
          maxWidth={width - 2 * layout.gutter - GOAL_RING_SIZE}
        />
        {goal && <GoalRing goal={goal} effectiveSeconds={effectiveSeconds} />}
      </Scrim>
      {banner && <Banner {...banner} />}
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    stoppedPicture: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
    figures: {
      alignItems: 'center',
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingBottom: spacing.xxs,
      paddingHorizontal: layout.gutter,
    },
  });
