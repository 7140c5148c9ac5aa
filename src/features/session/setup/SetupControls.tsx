import Flag from 'lucide-react-native/icons/flag';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { SessionStatus } from '@/pose/session/sessionTypes';

import type { Camera } from '../camera/useCamera';
import type { SessionStore } from '../sessionStore';
import { cameraProblems } from './cameraProblems';
import { CheckLights } from './CheckLights';

function CameraSwitch({ camera }: { camera: Camera }): ReactNode {
  return (
    <IconButton
      icon={SwitchCamera}
      accessibilityLabel={`Switch to the ${camera.facing === 'front' ? 'back' : 'front'} camera`}
      onPress={camera.switchFacing}
    />
  );
}

interface SetupControlsProps {
  status: SessionStatus;
  camera: Camera;
  dispatch: SessionStore['dispatch'];
}

export function SetupControls({ status, camera, dispatch }: SetupControlsProps): ReactNode {
  const isCameraReady = camera.status === 'ready';
  const problem = cameraProblems[camera.status];
  return (
    <>
      {isCameraReady && <CheckLights status={status} />}
      {problem && <Button label={problem.actionLabel} onPress={camera[problem.action]} />}
      <ButtonRow trailing={camera.hasPermission && <CameraSwitch camera={camera} />}>
        <Button
          label="Begin"
          isDisabled={!status.canBegin}
          onPress={() => dispatch({ type: 'begin' })}
        />
        {status.hasStarted && (
          <Button
            label="Finish"
            variant="secondary"
            icon={Flag}
            onPress={() => dispatch({ type: 'finish' })}
          />
        )}
      </ButtonRow>
      <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.4}>
        {isCameraReady
          ? 'Starts by itself once all three are green'
          : 'You can begin once the camera is ready'}
      </Text>
    </>
  );
}
