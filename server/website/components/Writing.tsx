import MarkdownIt from 'markdown-it';
import type React from 'react';

type Parser = InstanceType<typeof MarkdownIt>;

const withSafeLinks = (parser: Parser): Parser => {
  parser.validateLink = url => /^https?:\/\//i.test(url);
  parser.renderer.rules.link_open = (tokens, index, options, _, renderer) => {
    tokens[index]?.attrSet('rel', 'nofollow ugc');
    return renderer.renderToken(tokens, index, options);
  };
  return parser;
};

const markdown = withSafeLinks(new MarkdownIt({ linkify: true }));

// A picture would tell its host who is reading, so only its caption shows.
markdown.renderer.rules.image = (tokens, index) =>
  markdown.utils.escapeHtml(tokens[index]?.content ?? '');

// A wide table scrolls, so the keyboard must be able to focus it.
markdown.renderer.rules.table_open = () =>
  '<div class="table-scroller" tabindex="0"><table dir="auto">';
markdown.renderer.rules.table_close = () => '</table></div>';

markdown.core.ruler.push('fit_page', ({ tokens }) => {
  for (const token of tokens) {
    // The page has its own title, and allows no `style` to align a column.
    token.tag = token.tag === 'h1' ? 'h2' : token.tag;
    token.attrs = token.attrs?.filter(([name]) => name !== 'style') ?? null;
    // Each block has its own direction. Code has no opening token, so stays LTR.
    if (token.level === 0 && token.nesting === 1) {
      token.attrSet('dir', 'auto');
    }
  }
});

const plain = withSafeLinks(
  new MarkdownIt('zero', { linkify: true, breaks: true }).enable([
    'linkify',
    'newline',
  ]),
);

interface WritingProps {
  text: string;
  /** Otherwise only paragraphs and addresses are picked out, as in the app. */
  isMarkdown?: boolean;
}

export const Writing: React.FC<WritingProps> = ({ text, isMarkdown }) => (
  <div
    className="prose whole"
    dangerouslySetInnerHTML={{
      __html: (isMarkdown ? markdown : plain).render(text),
    }}
  />
);
