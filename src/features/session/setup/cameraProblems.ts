import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import VideoOff from 'lucide-react-native/icons/video-off';

import type { IconSource } from '@/components/Icon';

import type { CameraStatus } from '../camera/useCamera';

/** A reason why there is no picture, and the action of `Camera` that can resolve it. */
interface CameraProblem {
  icon: IconSource;
  title: string;
  message: string;
  actionLabel: string;
  action: 'requestPermission' | 'openSettings' | 'switchFacing' | 'retry';
}

export const cameraProblems: Readonly<Record<CameraStatus, CameraProblem | null>> = {
  readingPermission: null,
  modelLoading: null,
  ready: null,
  undetermined: {
    icon: CameraIcon,
    title: 'Let the camera count',
    message:
      'Tallyfive watches your form to count your workout. Nothing is recorded, and the picture never leaves your phone.',
    // Apple's guidelines reserve "Allow" for the system dialog that follows.
    actionLabel: 'Continue',
    action: 'requestPermission',
  },
  denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message:
      'Tallyfive needs the camera to count your workout. Turn it on in Settings. The picture never leaves your phone.',
    actionLabel: 'Open Settings',
    action: 'openSettings',
  },
  noCamera: {
    icon: VideoOff,
    title: 'No camera found',
    message: "There's none on this side of your phone, but the other side may have one.",
    actionLabel: 'Try the other camera',
    action: 'switchFacing',
  },
  cameraFailed: {
    icon: VideoOff,
    title: "The camera won't start",
    message: 'Another app may be using it. Close that app, then try again.',
    actionLabel: 'Try again',
    action: 'retry',
  },
  modelFailed: {
    icon: PersonStanding,
    title: "Counting didn't start",
    message: 'Your phone may be busy. Close some other apps, then try again.',
    actionLabel: 'Try again',
    action: 'retry',
  },
};
