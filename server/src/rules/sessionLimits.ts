/** A session with less effective time cannot be saved. */
export const MIN_EFFECTIVE_SECONDS = 30;

/** A session finishes by itself after 4 hours. */
export const MAX_SESSION_SECONDS = 14_400;
