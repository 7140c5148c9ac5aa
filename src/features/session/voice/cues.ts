import { formatSpokenDuration } from '@/format/numbers';
import type { SessionEvent } from '@/pose/session/sessionTypes';
import type { HapticPattern } from '@/services/services';

import type { SpeechPriority } from './createVoice';

/** What the user hears and feels. */
export interface Cue {
  text: string;
  priority: SpeechPriority;
  haptic?: HapticPattern;
}

export const goalMetCue: Cue = {
  text: 'Goal met. Nice work!',
  priority: 'announcement',
  haptic: 'success',
};

// Counts have no haptic, which would shake a phone that leans against something.
export function getEventCue(event: SessionEvent): Cue {
  switch (event.type) {
    case 'rep':
      return { text: String(event.repCount), priority: 'count' };
    case 'holdMark':
      return { text: formatSpokenDuration(event.heldSeconds), priority: 'count' };
    case 'countdownTick':
      return { text: String(event.remainingSeconds), priority: 'prompt', haptic: 'selection' };
    case 'countdownCancelled':
      return { text: 'Hold on', priority: 'prompt', haptic: 'warning' };
    case 'started':
      return { text: 'Go', priority: 'prompt', haptic: 'impact' };
    case 'prompt':
      return { text: event.prompt.text, priority: 'prompt', haptic: 'warning' };
    case 'interrupted':
      return { text: 'Paused', priority: 'announcement', haptic: 'warning' };
    case 'autoPaused':
      return {
        text: 'Paused. Step into view to resume.',
        priority: 'announcement',
        haptic: 'warning',
      };
    case 'timeLimitReached':
      return {
        text: "That's four hours. Workout finished.",
        priority: 'announcement',
        haptic: 'success',
      };
  }
}
