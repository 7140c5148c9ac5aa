import { type Body, getBody } from '../body';
import type { ExerciseDefinition } from '../exercises/exerciseDefinition';
import type { PoseFrame } from '../poseFrame';
import { type Prompt, prompts } from '../prompts';
import { findViewFailure, updateViewEstimate, type ViewEstimate } from './cameraView';
import { type Check, hasFailedFor, hasPassedFor, updateCheck } from './check';
import { findFramingFailure } from './framing';

/** Keypoints drift at a mean luma near 40, and a usable dark gym measures 51. */
const MIN_MEAN_LUMA = 42;

/** Nothing is known about the body during a longer interval between frames, so it earns nothing. */
const MAX_OBSERVED_GAP_MS = 1000;

/** The frame, light and view checks as of the latest frame. */
export interface Observation {
  timestampMs: number;
  /** Time since the previous frame. It is 0 for the first. */
  elapsedMs: number;
  /** The part of `elapsedMs` that can be credited: all of it or none. */
  observedMs: number;
  checks: Record<'outOfFrame' | 'lowLight' | 'badAngle', Check>;
  /** The body to judge, or null unless all three checks pass. */
  body: Body | null;
  /** Null while the body is out of frame. */
  view: ViewEstimate | null;
}

interface BodyEvaluation extends Pick<Observation, 'view'> {
  framingFailure: Prompt | null;
  viewFailure: Prompt | null;
}

function evaluateBody(
  definition: ExerciseDefinition,
  frame: PoseFrame,
  body: Body,
  view: ViewEstimate,
): BodyEvaluation {
  const viewFailure = findViewFailure(definition.cameraView, view.widthRatio);
  // Standing side-on hides the far limbs. That calls for a turn, not for an out-of-frame prompt.
  const observedView = viewFailure ? 'side' : definition.cameraView;
  const framingFailure = findFramingFailure(definition, frame, body, observedView);
  return framingFailure
    ? { framingFailure, viewFailure: null, view: null }
    : { framingFailure, viewFailure, view };
}

export function observeFrame(
  definition: ExerciseDefinition,
  previous: Observation | null,
  frame: PoseFrame,
): Observation {
  // Whole milliseconds sum exactly, so 30 s of frames never rounds down to 29.
  const timestampMs = Math.round(frame.timestampMs);
  const elapsedMs = previous === null ? 0 : Math.max(0, timestampMs - previous.timestampMs);

  const body = frame.keypoints && getBody(frame.keypoints, definition.measuredJoints);
  const { framingFailure, viewFailure, view } = body
    ? evaluateBody(
        definition,
        frame,
        body,
        updateViewEstimate(previous?.view ?? null, body, elapsedMs),
      )
    : { framingFailure: prompts.nobody, viewFailure: null, view: null };
  const lightFailure = frame.meanLuma >= MIN_MEAN_LUMA ? null : prompts.tooDark;
  const angleFailure = frame.isDeviceUpright ? viewFailure : prompts.phoneNotUpright;
  const isPassing = !framingFailure && !lightFailure && !angleFailure;
  const isObserved = isPassing && previous?.body && elapsedMs <= MAX_OBSERVED_GAP_MS;

  return {
    timestampMs,
    elapsedMs,
    observedMs: isObserved ? elapsedMs : 0,
    checks: {
      outOfFrame: updateCheck(previous?.checks.outOfFrame, framingFailure, elapsedMs),
      lowLight: updateCheck(previous?.checks.lowLight, lightFailure, elapsedMs),
      badAngle: updateCheck(previous?.checks.badAngle, angleFailure, elapsedMs),
    },
    body: isPassing ? body : null,
    view,
  };
}

export function haveAllChecksPassedFor(observation: Observation, durationMs: number): boolean {
  return Object.values(observation.checks).every((check) => hasPassedFor(check, durationMs));
}

export function hasAnyCheckFailedFor(observation: Observation, durationMs: number): boolean {
  return Object.values(observation.checks).some((check) => hasFailedFor(check, durationMs));
}
