import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { StatusMessage } from '@/components/StatusMessage';

import { TeamEntryButtons } from '../TeamEntryButtons';
import { TeamDrawing } from './TeamDrawing';

/** Leaves room for the text and the buttons on a screen 568 points high. */
const DRAWING_HEIGHT_FRACTION = 0.31;

export function NoTeamMessage(): ReactNode {
  const { height } = useSafeAreaFrame();
  return (
    <StatusMessage
      drawing={<TeamDrawing size={Math.round(height * DRAWING_HEIGHT_FRACTION)} />}
      title="Better together"
      message="Share a daily goal with up to four friends, and see who has trained today."
    >
      <TeamEntryButtons createVariant="primary" />
    </StatusMessage>
  );
}
