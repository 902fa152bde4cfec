import MarkdownIt, { type Token } from 'markdown-it';

// In UTF-8, about 220 English words or 400 Chinese characters.
const BYTES_READ_A_MINUTE = 1_200;

const markdown = new MarkdownIt();

const wordsOf = ({ type, content }: Token): string => {
  if (type === 'softbreak' || type === 'hardbreak') {
    return ' ';
  }
  return type === 'image' ? '' : content;
};

const leadOf = (body: string): string =>
  markdown
    .parse(body, {})
    .filter((_, index, tokens) => tokens[index - 1]?.type === 'paragraph_open')
    .map(({ children }) => children?.map(wordsOf).join('').trim())
    .find(Boolean) ?? '';

/** What a list shows of an article in place of its body. */
export const digestArticle = (
  body: string,
): { lead: string; readingMinutes: number } => ({
  lead: leadOf(body),
  readingMinutes: Math.ceil(Buffer.byteLength(body) / BYTES_READ_A_MINUTE),
});
