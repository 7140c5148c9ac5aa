import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';

import type { SessionStatus } from '@/pose/session/sessionTypes';

import { promptIcons } from '../promptIcons';
import type { DailyGoal } from '../useDailyGoal';
import type { BannerProps } from './Banner';

/** In effective seconds. Long enough to look up from a rep. */
const GOAL_BANNER_SECONDS = 5;

function isGoalJustMet(status: SessionStatus, { requiredSeconds }: DailyGoal): boolean {
  const secondsPastGoal = status.effectiveSeconds - requiredSeconds;
  return requiredSeconds > 0 && secondsPastGoal >= 0 && secondsPastGoal < GOAL_BANNER_SECONDS;
}

/** Returns the one message to show over the picture, if any. */
export function getBanner(status: SessionStatus, goal: DailyGoal | null): BannerProps | null {
  const { phase, prompt } = status;
  if (phase === 'paused' || phase === 'autoPaused') {
    const message = phase === 'paused' ? "Resume when you're ready" : 'Step into view to resume';
    return { tone: 'neutral', icon: Pause, title: 'Paused', message };
  }
  if (prompt) return { tone: 'warning', icon: promptIcons[prompt.kind], title: prompt.text };
  if (goal && isGoalJustMet(status, goal)) {
    const message = `${goal.minMinutes} minutes today`;
    return { tone: 'success', icon: CircleCheck, title: 'Goal met', message };
  }
  return null;
}
