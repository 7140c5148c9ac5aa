import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useExerciseParam } from '@/features/exercises/useExerciseParam';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { getSessionStatus } from '@/pose/session/sessionStatus';
import { useServices } from '@/services/ServicesContext';
import { ThemeContext } from '@/theme';
import type { Exercise } from '@rules/exercises';

import { CameraScreen } from './camera/CameraScreen';
import { useCamera } from './camera/useCamera';
import { createSessionStore, toNewSession } from './sessionStore';
import { SummaryScreen } from './summary/SummaryScreen';
import { useDailyGoal } from './useDailyGoal';
import { useSessionDraft } from './useSessionDraft';
import { useSessionCues } from './voice/useSessionCues';

function SessionFlow({ exercise }: { exercise: Exercise }): ReactNode {
  const { clock } = useServices();
  const [store] = useState(() => createSessionStore(exercise, clock));
  const status = useStore(
    store,
    useShallow(({ state }) => getSessionStatus(state)),
  );
  const finishedSession = useStore(
    store,
    useShallow((snapshot) => (status.phase === 'finished' ? toNewSession(snapshot) : null)),
  );
  const goal = useDailyGoal(useStore(store, ({ identity }) => identity?.localDate));
  const camera = useCamera();
  useSessionDraft(store, status.phase);
  useSessionCues(store, status, goal);

  if (finishedSession) {
    return (
      <SummaryScreen
        session={finishedSession}
        endReason={status.canContinue ? 'finished' : 'timeLimit'}
        onKeepGoing={status.canContinue ? () => store.dispatch({ type: 'resume' }) : undefined}
      />
    );
  }
  return (
    <ThemeContext value="dark">
      {camera.isVisible && <StatusBar style="light" />}
      <CameraScreen store={store} status={status} camera={camera} goal={goal} />
    </ThemeContext>
  );
}

/** One route for Camera Setup, Session and Summary, which share a session and a running camera. */
export function SessionScreen(): ReactNode {
  const exercise = useExerciseParam();
  return exercise ? <SessionFlow exercise={exercise} /> : <NotFoundScreen />;
}
