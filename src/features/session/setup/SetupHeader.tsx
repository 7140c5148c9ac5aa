import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactNode } from 'react';

import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigateBack';

import type { Camera } from '../camera/useCamera';
import { VoiceSwitch } from '../voice/VoiceSwitch';

interface SetupHeaderProps {
  exerciseName: string;
  camera: Camera;
}

export function SetupHeader({ exerciseName, camera }: SetupHeaderProps): ReactNode {
  const controls = (
    <>
      <VoiceSwitch />
      <IconButton
        icon={SwitchCamera}
        accessibilityLabel={`Switch to the ${camera.facing === 'front' ? 'back' : 'front'} camera`}
        onPress={camera.switchFacing}
      />
    </>
  );
  return (
    <Header
      title={exerciseName}
      onBack={navigateBack}
      trailing={camera.hasPermission && controls}
    />
  );
}
