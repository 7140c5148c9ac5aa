// Hermes has no Intl.Segmenter. This matches a flag, or one code point with the marks, skin tones
// and joined emoji that follow it.
const FIRST_GRAPHEME = /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*)/u;
const LEADING_PUNCTUATION = /^[\s"'“”‘’«»<([{@#*_.-]+(?=.)/;

/** Returns the first visible character of `name` in upper case, for an avatar. */
export function getInitial(name: string): string {
  const [initial = ''] = FIRST_GRAPHEME.exec(name.replace(LEADING_PUNCTUATION, '')) ?? [];
  return initial.toUpperCase();
}
