// Each is short enough for the shortest text field.
export const PAYLOADS = {
  markup: '"></title><img src=x onerror=f()>',
  SQL: "'); drop table users; -- $1 $$ :id ?",
  CRLF: 'a\r\nBcc: spy@evil.example\r\n\r\nb',
  'a javascript link': '[a](javascript:alert(1))',
};

/** Matches the elements that `PAYLOADS` would create if they were not escaped. */
export const INJECTED_SELECTOR =
  '[onerror], img[src="x"], [href^="javascript"]';

/** A `getText` for `seedFixture` that numbers `payload`, as some fields are unique. */
export const createPayloadTexts = payload => {
  const texts = new Map();
  const getText = fieldName => {
    if (!texts.has(fieldName)) {
      texts.set(fieldName, `${payload} ${10 + texts.size}`);
    }
    return texts.get(fieldName);
  };
  return { getText, texts };
};
