import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { usePreferences } from '@/features/settings/preferences';
import { PROMPT_DELAY_MS } from '@/pose/session/promptSchedule';
import { getSessionResult } from '@/pose/session/sessionStatus';
import type { SessionStatus } from '@/pose/session/sessionTypes';
import { useServices } from '@/services/ServicesContext';

import type { SessionSnapshot, SessionStore } from '../sessionStore';
import type { DailyGoal } from '../useDailyGoal';
import { createVoice } from './createVoice';
import { getEventCue, goalMetCue, type Cue } from './cues';

function meetsGoal({ state }: SessionSnapshot, goal: DailyGoal | null): boolean {
  return goal !== null && getSessionResult(state).effectiveSeconds >= goal.requiredSeconds;
}

/** Speaks and vibrates for the session's events, for setup hints, and when the goal is met. */
export function useSessionCues(
  store: SessionStore,
  status: SessionStatus,
  goal: DailyGoal | null,
): void {
  const { speech, haptics } = useServices();
  const { isVoiceEnabled } = usePreferences();
  const [voice] = useState(() => createVoice(speech));
  const hintText = status.phase === 'setup' ? status.setupHint?.text : undefined;

  const playCue = useEffectEvent(({ text, priority, haptic }: Cue) => {
    if (haptic) haptics.play(haptic);
    if (isVoiceEnabled) voice.speak(text, priority);
    else if (priority !== 'count') AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(
    () =>
      store.subscribe((snapshot, previousSnapshot) => {
        if (meetsGoal(snapshot, goal) && !meetsGoal(previousSnapshot, goal)) playCue(goalMetCue);
        for (const event of snapshot.events) playCue(getEventCue(event));
      }),
    [goal, store],
  );

  // Hints change quickly while the user walks into place, so only one that lasts is spoken.
  useEffect(() => {
    if (hintText === undefined) return;
    const cue: Cue = { text: hintText, priority: 'prompt' };
    const timeout = setTimeout(() => playCue(cue), PROMPT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [hintText]);

  // Muting, and leaving the screen, both end the current utterance.
  useEffect(() => (isVoiceEnabled ? voice.stop : undefined), [isVoiceEnabled, voice]);
}
