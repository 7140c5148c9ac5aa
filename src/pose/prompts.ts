/** In order of priority. */
export const promptKinds = ['outOfFrame', 'lowLight', 'badAngle', 'smallRange'] as const;

export type PromptKind = (typeof promptKinds)[number];

/** What to tell the user about a failing condition. Each prompt is a shared constant. */
export interface Prompt {
  kind: PromptKind;
  cause: string;
  /** Shown and spoken. */
  text: string;
}

/** The prompts that do not depend on the exercise. */
export const prompts = {
  nobody: { kind: 'outOfFrame', cause: 'nobody', text: 'Step back into view' },
  feetCutOff: { kind: 'outOfFrame', cause: 'feetCutOff', text: "Step back, I can't see your feet" },
  upperBodyCutOff: {
    kind: 'outOfFrame',
    cause: 'upperBodyCutOff',
    text: "Step back, I can't see all of you",
  },
  offCenter: { kind: 'outOfFrame', cause: 'offCenter', text: 'Move to the middle' },
  legsHidden: { kind: 'outOfFrame', cause: 'legsHidden', text: "I can't see your legs" },
  armsHidden: { kind: 'outOfFrame', cause: 'armsHidden', text: "I can't see your arms" },
  tooDark: { kind: 'lowLight', cause: 'tooDark', text: 'Turn on more light' },
  phoneNotUpright: { kind: 'badAngle', cause: 'phoneNotUpright', text: 'Stand your phone upright' },
  notSideView: { kind: 'badAngle', cause: 'notSideView', text: 'Turn side-on' },
  notFrontView: { kind: 'badAngle', cause: 'notFrontView', text: 'Face the camera' },
  notMoving: { kind: 'smallRange', cause: 'notMoving', text: 'Keep moving' },
  notInPosition: { kind: 'smallRange', cause: 'posture', text: 'Get into position' },
} as const satisfies Record<string, Prompt>;

/** Returns a small-range prompt in an exercise's own words. */
export function createCue(cause: 'posture' | 'shallow' | 'notReturned', text: string): Prompt {
  return { kind: 'smallRange', cause, text };
}
