import { type Check, hasFailedFor } from '../checks/check';
import { type Prompt, type PromptKind, promptKinds } from '../prompts';

/** How long a condition fails before its prompt fires. */
export const PROMPT_DELAY_MS = 1500;

/** Each kind of prompt fires at most this often. */
const PROMPT_REPEAT_INTERVAL_MS = 5000;

export interface PromptSchedule {
  /** The banner. It stays until its condition passes or a higher priority replaces it. */
  shownPrompt: Prompt | null;
  lastFiredMs: Partial<Record<PromptKind, number>>;
}

export const initialPromptSchedule: PromptSchedule = { shownPrompt: null, lastFiredMs: {} };

/** Returns the schedule at `timestampMs`, and the prompt to speak and count now, if any. */
export function advancePromptSchedule(
  { shownPrompt, lastFiredMs }: PromptSchedule,
  checks: Record<PromptKind, Check>,
  timestampMs: number,
): { schedule: PromptSchedule; firedPrompt: Prompt | null } {
  const failingChecks = promptKinds.map((kind) => checks[kind]).filter((check) => check.failure);
  const duePrompt = failingChecks.find((check) => hasFailedFor(check, PROMPT_DELAY_MS))?.failure;
  if (!duePrompt) return { schedule: { shownPrompt: null, lastFiredMs }, firedPrompt: null };

  const { kind } = duePrompt;
  // The wording changes only when the prompt fires, so the banner does not flicker between causes.
  const keptPrompt = shownPrompt?.kind === kind ? shownPrompt : null;
  const isHigherPriorityFailing = failingChecks[0].failure !== duePrompt;
  if (isHigherPriorityFailing) {
    return { schedule: { shownPrompt: keptPrompt, lastFiredMs }, firedPrompt: null };
  }
  if (timestampMs - (lastFiredMs[kind] ?? -Infinity) < PROMPT_REPEAT_INTERVAL_MS) {
    return { schedule: { shownPrompt: keptPrompt ?? duePrompt, lastFiredMs }, firedPrompt: null };
  }
  return {
    schedule: { shownPrompt: duePrompt, lastFiredMs: { ...lastFiredMs, [kind]: timestampMs } },
    firedPrompt: duePrompt,
  };
}
