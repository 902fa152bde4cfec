// Skipped so that `.NET` gets an N.
const LEADING_PUNCTUATION = /^[.@#_"'“‘«¡¿([-]+(?=\S)/;

// A flag (two regional indicators), or one code point with any skin tone,
// variation selector and joined emoji. Hermes has no Intl.Segmenter.
const FIRST_GRAPHEME =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\u{1F3FB}-\u{1F3FF}]|\uFE0F|\u200D.)*)/u;

/** The letter or emoji that is shown in place of a missing logo or avatar. */
export const getInitial = (name: string): string => {
  const match = name.replace(LEADING_PUNCTUATION, '').match(FIRST_GRAPHEME);
  return match?.[0].toUpperCase() ?? '';
};
