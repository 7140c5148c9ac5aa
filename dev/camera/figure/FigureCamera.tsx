import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { exerciseMovements } from '@/components/figure/exercisePoses';
import type { PoseCameraProps } from '@/services/camera';
import type { Exercise } from '@rules/exercises';

import { useCameraSettings } from '../cameraSettings';
import { createPoseFrame, WELL_LIT_LUMA } from './createPoseFrame';
import { FigureRoom } from './FigureRoom';
import { getFigureScene } from './figureScene';

const TICK_MS = 40;
/** A longer tick counts as this long, so that a stalled page does not skip minutes at high speed. */
const MAX_TICK_MS = 200;
const DIM_LUMA = 20;

/** Shows a generated figure doing the route's exercise, and reports its keypoints without a model. */
export function FigureCamera({ isActive, framesPerSecond, onFrame }: PoseCameraProps): ReactNode {
  const { exercise } = useLocalSearchParams<{ exercise: Exercise }>();
  const { figureAction, roomLight, speedFactor } = useCameraSettings();
  const [displayedMs, setDisplayedMs] = useState(0);
  const clock = useRef({ elapsedMs: 0, lastFrameMs: 0 });

  function sendFrame(timestampMs: number): void {
    const { pose, placement } = getFigureScene(exercise, figureAction, timestampMs);
    const meanLuma = roomLight === 'dim' ? DIM_LUMA : WELL_LIT_LUMA;
    onFrame(createPoseFrame(pose, { ...placement, timestampMs, meanLuma }));
  }

  const advanceClock = useEffectEvent((realMs: number) => {
    const frameIntervalMs = 1000 / framesPerSecond;
    clock.current.elapsedMs += Math.min(realMs, MAX_TICK_MS) * speedFactor;
    while (clock.current.lastFrameMs + frameIntervalMs <= clock.current.elapsedMs) {
      clock.current.lastFrameMs += frameIntervalMs;
      sendFrame(clock.current.lastFrameMs);
    }
    // A session that receives no frames pauses itself, so a frozen figure repeats its last one.
    if (speedFactor === 0) sendFrame(clock.current.lastFrameMs);
    setDisplayedMs(clock.current.lastFrameMs);
  });

  useEffect(() => {
    if (!isActive) return;
    let previousMs = performance.now();
    const interval = setInterval(() => {
      const nowMs = performance.now();
      advanceClock(nowMs - previousMs);
      previousMs = nowMs;
    }, TICK_MS);
    return () => clearInterval(interval);
  }, [isActive]);

  return (
    <FigureRoom
      scene={getFigureScene(exercise, figureAction, displayedMs)}
      support={exerciseMovements[exercise].support}
      isDim={roomLight === 'dim'}
    />
  );
}
