import type { Exercise } from '@rules/exercises';

import { startRunning } from '@/pose/session/runningPhase';
import { createSession, reduceSession } from '@/pose/session/sessionMachine';
import { getSessionResult, getSessionStatus } from '@/pose/session/sessionStatus';
import type { SessionAction, SessionEvent, SessionState } from '@/pose/session/sessionTypes';

import type { Scene } from './scenes';

/** Plays scenes to the session machine, and records each event with the time of its frame. */
class SessionDriver {
  state: SessionState;
  /** Null follows the rate that the machine asks for, as a camera does. */
  frameIntervalMs: number | null = 100;
  private clockMs = 0;
  private readonly events: (SessionEvent & { timestampMs: number })[] = [];

  constructor(state: SessionState) {
    this.state = state;
  }

  get status() {
    return getSessionStatus(this.state);
  }

  get result() {
    return getSessionResult(this.state);
  }

  dispatch(action: SessionAction) {
    const { state, events } = reduceSession(this.state, action);
    this.state = state;
    this.events.push(...events.map((event) => ({ ...event, timestampMs: this.clockMs })));
    return this;
  }

  /** Sends each scene's frames from its start to its end, both included. */
  play(...scenes: Scene[]) {
    for (const { durationMs, createFrame } of scenes) {
      const startMs = this.clockMs;
      const sendFrame = (elapsedMs: number) => {
        this.clockMs = startMs + elapsedMs;
        const frame = { ...createFrame(elapsedMs), timestampMs: this.clockMs };
        this.dispatch({ type: 'frame', frame });
      };
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += this.getIntervalMs()) {
        sendFrame(elapsedMs);
      }
      sendFrame(durationMs);
    }
    return this;
  }

  /** Lets `durationMs` pass without a frame. */
  advanceClock(durationMs: number) {
    this.clockMs += durationMs;
    return this;
  }

  listEvents<Type extends SessionEvent['type']>(type: Type) {
    return this.events.filter(
      (event): event is Extract<typeof event, { type: Type }> => event.type === type,
    );
  }

  listEventTimesMs(type: SessionEvent['type']) {
    return this.listEvents(type).map((event) => event.timestampMs);
  }

  private getIntervalMs() {
    return this.frameIntervalMs ?? 1000 / this.status.framesPerSecond;
  }
}

export function openSetup(exercise: Exercise) {
  return new SessionDriver(createSession(exercise));
}

/** Returns a session that is running from its first frame. */
export function startSession(exercise: Exercise) {
  return new SessionDriver(startRunning(createSession(exercise)).state);
}
