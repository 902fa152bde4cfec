import { MarkdownIt } from 'react-native-markdown-display';

// Each token becomes a view, and a few lines can ask for a vast table.
const MOST_TOKENS = 10_000;
const DEEPEST_NESTING = 24;

export const parser = new MarkdownIt({ linkify: true });

// Any other address stays the text that was typed.
parser.validateLink = url => /^https?:\/\//i.test(url);

parser.core.ruler.push('fit_for_views', state => {
  const tokens = state.tokens.flatMap(token => token.children ?? token);

  if (
    tokens.length > MOST_TOKENS ||
    tokens.some(({ level }) => level > DEEPEST_NESTING)
  ) {
    const asTyped = new state.Token('text', '', 0);
    asTyped.content = state.src;
    state.tokens = [asTyped];
  }
  // Both start a new line, but the renderer ends any emphasis at a hard break.
  for (const token of tokens) {
    if (token.type === 'hardbreak') {
      token.type = 'softbreak';
    }
  }
});
