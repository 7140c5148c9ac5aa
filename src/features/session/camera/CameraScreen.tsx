import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Header } from '@/components/Header';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { useIsShortScreen } from '@/components/screenSize';
import { exerciseGuides } from '@/features/exercises/exerciseGuides';
import type { SessionStatus } from '@/pose/session/sessionTypes';
import { spacing } from '@/theme';

import type { SessionStore } from '../sessionStore';
import { SetupControls } from '../setup/SetupControls';
import { SetupOverlay } from '../setup/SetupOverlay';
import { isSetupPhase } from '../setup/setupStatus';
import type { DailyGoal } from '../useDailyGoal';
import { VoiceSwitch } from '../voice/VoiceSwitch';
import { CountingEdge } from '../workout/CountingEdge';
import { LeaveGuard } from '../workout/LeaveGuard';
import { WorkoutControls } from '../workout/WorkoutControls';
import { WorkoutHeader } from '../workout/WorkoutHeader';
import { WorkoutOverlay } from '../workout/WorkoutOverlay';
import { CameraPicture } from './CameraPicture';
import type { Camera } from './useCamera';

interface CameraScreenProps {
  store: SessionStore;
  status: SessionStatus;
  camera: Camera;
  goal: DailyGoal | null;
}

/** Camera Setup and Session: their parts change around a picture that stays mounted. */
export function CameraScreen({ store, status, camera, goal }: CameraScreenProps): ReactNode {
  const exercise = useStore(store, ({ state }) => state.exercise);
  const holdStartSeconds = useStore(store, (snapshot) => snapshot.holdStartSeconds);
  const isShortScreen = useIsShortScreen();
  const exerciseName = exerciseGuides[exercise].name;
  const { dispatch } = store;

  const { header, overlay, footer, edge } = isSetupPhase(status)
    ? {
        header: (
          <Header
            title={exerciseName}
            onBack={navigateBack}
            trailing={<VoiceSwitch />}
            isCompact={isShortScreen}
          />
        ),
        overlay: <SetupOverlay exercise={exercise} status={status} camera={camera} />,
        footer: <SetupControls status={status} camera={camera} dispatch={dispatch} />,
      }
    : {
        header: <WorkoutHeader exerciseName={exerciseName} totalSeconds={status.totalSeconds} />,
        overlay: <WorkoutOverlay status={status} goal={goal} holdStartSeconds={holdStartSeconds} />,
        footer: <WorkoutControls isRunning={status.phase === 'running'} dispatch={dispatch} />,
        edge: <CountingEdge isCounting={status.isCounting} />,
      };

  return (
    <>
      <Screen isScrollable={false} header={header} footer={footer}>
        <View style={styles.viewport}>
          <View style={[StyleSheet.absoluteFill, isSetupPhase(status) && styles.setupPicture]}>
            {camera.hasPermission && (
              <CameraPicture store={store} status={status} camera={camera} />
            )}
          </View>
          {overlay}
        </View>
      </Screen>
      {edge}
      <LeaveGuard store={store} effectiveSeconds={status.effectiveSeconds} />
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: 'center' },
  // The gap keeps a two-line hint under the framing outline.
  setupPicture: { bottom: spacing.sm },
});
