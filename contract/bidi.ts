// Hebrew, Arabic and the other right-to-left blocks, with presentation forms.
const RTL_LETTER = /[\u05D0-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
// Latin to Armenian, Indic to extended Greek, and kana to Hangul.
const LTR_LETTER = /[A-Za-z\u00C0-\u058F\u0904-\u1FFF\u3040-\uD7FF]/;

const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** True if the first letter of `text` belongs to a right-to-left script. */
export const isRightToLeft = (text: string): boolean => {
  const rtlIndex = text.search(RTL_LETTER);
  return rtlIndex >= 0 && !LTR_LETTER.test(text.slice(0, rtlIndex));
};

/** Keeps an English `sentence` in order if it starts with a right-to-left name. */
export const forceLeftToRight = (sentence: string): string =>
  isRightToLeft(sentence) ? LEFT_TO_RIGHT_MARK + sentence : sentence;

/** Stops right-to-left `text` from reordering the English line that holds it. */
export const isolateText = (text: string): string =>
  RTL_LETTER.test(text)
    ? forceLeftToRight(FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE)
    : text;
