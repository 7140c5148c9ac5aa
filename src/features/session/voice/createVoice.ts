import type { Speech } from '@/services/services';

const priorityRanks = { count: 0, prompt: 1, announcement: 2 } as const;

export type SpeechPriority = keyof typeof priorityRanks;

// The speech service does not report the end of an utterance. These values overestimate it a
// little at the default rate, which is about 14 characters a second.
const START_DELAY_MS = 400;
const CHARACTER_DURATION_MS = 80;

interface Voice {
  /** Speaks `text` at once, or drops it while an utterance of a higher priority is in progress. */
  speak(text: string, priority: SpeechPriority): void;
  stop(): void;
}

export function createVoice(speech: Speech): Voice {
  let currentPriority: SpeechPriority = 'count';
  let endTimeout: ReturnType<typeof setTimeout> | undefined;

  function resetPriority(): void {
    clearTimeout(endTimeout);
    currentPriority = 'count';
  }

  return {
    speak(text, priority) {
      if (priorityRanks[priority] < priorityRanks[currentPriority]) return;
      clearTimeout(endTimeout);
      currentPriority = priority;
      endTimeout = setTimeout(resetPriority, START_DELAY_MS + text.length * CHARACTER_DURATION_MS);
      speech.speak(text);
    },
    stop() {
      resetPriority();
      speech.stop();
    },
  };
}
