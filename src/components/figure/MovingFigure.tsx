import { useEffect, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { G } from 'react-native-svg';

import { useFigureColors } from '@/theme';
import type { Exercise } from '@rules/exercises';

import { getExercisePose, getRepetitionPose } from './exercisePoses';
import { FigureBody } from './FigureBody';

const START_POSE_OPACITY = 0.2;

/** Returns the time since `isRunning` last became true, updated on each display frame. */
function useElapsedMs(isRunning: boolean): number {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const startMs = performance.now();
    let requestId = requestAnimationFrame(function handleFrame() {
      setElapsedMs(performance.now() - startMs);
      requestId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(requestId);
  }, [isRunning]);
  return elapsedMs;
}

interface MovingFigureProps {
  exercise: Exercise;
  isPaused: boolean;
}

/**
 * Repeats `exercise`. With Reduce Motion it shows the end pose over a faint start pose instead.
 * It belongs inside an `Svg` whose unit is the centimetre.
 */
export function MovingFigure({ exercise, isPaused }: MovingFigureProps): ReactNode {
  const colors = useFigureColors();
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useElapsedMs(!isPaused && !isMotionReduced);

  if (!isMotionReduced)
    return <FigureBody pose={getRepetitionPose(exercise, elapsedMs)} colors={colors} />;
  return (
    <>
      <G opacity={START_POSE_OPACITY}>
        <FigureBody pose={getExercisePose(exercise, 0)} colors={colors} />
      </G>
      <FigureBody pose={getExercisePose(exercise, 1)} colors={colors} />
    </>
  );
}
