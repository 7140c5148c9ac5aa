import { createStore, type StoreApi } from 'zustand';

import type { NewSession } from '@/api/types';
import type { PoseFrame } from '@/pose/poseFrame';
import { createSession, reduceSession } from '@/pose/session/sessionMachine';
import { getSessionResult } from '@/pose/session/sessionStatus';
import type { SessionAction, SessionEvent, SessionState } from '@/pose/session/sessionTypes';
import type { Clock } from '@/services/services';
import { createSessionIdentity } from '@/sync/sessionIdentity';
import type { Exercise } from '@rules/exercises';

export interface SessionSnapshot {
  state: SessionState;
  /** The events of the latest action only. */
  events: SessionEvent[];
  /** Null until the first frame after the camera starts, restarts or switches. */
  latestFrame: PoseFrame | null;
  /** Fixed at the first start, and null until then. */
  identity: Pick<NewSession, 'id' | 'startedAt' | 'localDate'> | null;
  /** The wall-clock time at which the session was last running. */
  endTimeMs: number;
  /** The effective time at the last start, resume or prompt, each of which begins a new hold. */
  holdStartSeconds: number;
}

export interface SessionStore extends StoreApi<SessionSnapshot> {
  dispatch: (action: SessionAction) => void;
}

function reduceSnapshot(
  snapshot: SessionSnapshot,
  action: SessionAction,
  clock: Clock,
): SessionSnapshot {
  const { state, events } = reduceSession(snapshot.state, action);
  const isRunning = state.stage.phase === 'running';
  const isNewHold = events.some(({ type }) => type === 'started' || type === 'prompt');
  const previousFrame = action.type === 'interrupt' ? null : snapshot.latestFrame;
  return {
    state,
    events,
    latestFrame: action.type === 'frame' ? action.frame : previousFrame,
    identity: snapshot.identity ?? (isRunning ? createSessionIdentity(clock) : null),
    endTimeMs: isRunning ? clock.getTimeMs() : snapshot.endTimeMs,
    holdStartSeconds: isNewHold
      ? getSessionResult(state).effectiveSeconds
      : snapshot.holdStartSeconds,
  };
}

/** Creates the store of one session. Frames go through it, so that they cause no render. */
export function createSessionStore(exercise: Exercise, clock: Clock): SessionStore {
  const store = createStore<SessionSnapshot>(() => ({
    state: createSession(exercise),
    events: [],
    latestFrame: null,
    identity: null,
    endTimeMs: 0,
    holdStartSeconds: 0,
  }));
  return {
    ...store,
    dispatch: (action) => store.setState((snapshot) => reduceSnapshot(snapshot, action, clock)),
  };
}

/** Returns the numbers to draft or save, or null before the first start. */
export function toNewSession({ state, identity, endTimeMs }: SessionSnapshot): NewSession | null {
  if (identity === null) return null;
  return {
    ...identity,
    ...getSessionResult(state),
    exercise: state.exercise,
    endedAt: new Date(endTimeMs).toISOString(),
  };
}
