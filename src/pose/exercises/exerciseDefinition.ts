import type { Body, JointName } from '../body';
import type { Prompt } from '../prompts';

export type CameraView = 'side' | 'front';

/** A condition on the body, and the cue to give while it is not met. */
export interface PostureRule {
  isMet: (body: Body) => boolean;
  cue: Prompt;
}

/** A condition on the end position of a rep, which may compare it with the rep's start. */
export interface EndRule {
  isMet: (body: Body, startBody: Body) => boolean;
  cue: Prompt;
}

/** Returns a joint angle in degrees. */
export type Measure = (body: Body) => number;

interface BaseDefinition {
  cameraView: CameraView;
  /** The joints that the measure reads. All of them must be seen on the near side. */
  measuredJoints: readonly JointName[];
  /** Further required joints. 80% of all required ones must be seen, on both sides from the front. */
  supportingJoints: readonly JointName[];
  /** True when the legs move differently, so the overlay also draws the far side. */
  usesBothLegs?: boolean;
  /** The analysis rate, which must sample both ends of the fastest plausible rep. */
  framesPerSecond: number;
  /** Rules that hold throughout. The first unmet one gives the cue. */
  posture: readonly PostureRule[];
  /** The measured angle, in degrees, that a rep must pass or that a hold must stay beyond. */
  rangeThreshold: number;
  /** Which side of `rangeThreshold` is the end position of a rep, or the held position. */
  rangeLimit: 'atLeast' | 'atMost';
  /** The cue while `rangeThreshold` is not reached. */
  rangeCue: Prompt;
}

export interface RepDefinition extends BaseDefinition {
  mode: 'reps';
  /** One measure, or one for each limb that counts its own reps. */
  measures: readonly Measure[];
  /**
   * The measured angle, in degrees, beyond which the body is in the start position. It may lie past
   * `rangeThreshold`, because a rep must also travel from the user's own start and back.
   */
  startThreshold: number;
  /** Rules that must be met in one frame past `rangeThreshold`. They tell exercises apart. */
  endPosition: readonly EndRule[];
  /** The cue while the body has not returned to `startThreshold`. */
  returnCue: Prompt;
}

export interface HoldDefinition extends BaseDefinition {
  mode: 'hold';
  measure: Measure;
}

export type ExerciseDefinition = RepDefinition | HoldDefinition;
