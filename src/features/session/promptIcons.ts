import MoveVertical from 'lucide-react-native/icons/move-vertical';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';

import type { IconSource } from '@/components/Icon';
import type { PromptKind } from '@/pose/session/sessionTypes';

export const promptIcons: Readonly<Record<PromptKind, IconSource>> = {
  outOfFrame: Scan,
  lowLight: Sun,
  badAngle: RotateCw,
  smallRange: MoveVertical,
};
