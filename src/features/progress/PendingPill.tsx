import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Pill } from '@/components/Pill';

/** Marks a session, or the points that it earned, until the server has it. */
export function PendingPill(): ReactNode {
  return <Pill icon={CloudOff} label="Waiting" />;
}
