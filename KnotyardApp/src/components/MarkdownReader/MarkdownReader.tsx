import React, { memo, useMemo } from 'react';
import Markdown from 'react-native-markdown-display';
import { parser } from './parser';
import { createRules } from './rules';
import { useStyles } from './styles';

interface MarkdownReaderProps {
  markdown: string;
  /** Keep it stable: a new function parses the text again. */
  onOpenLink: (url: string) => void;
}

/** Safe for anyone's text: it renders no HTML and fetches nothing. */
export const MarkdownReader: React.FC<MarkdownReaderProps> = memo(
  ({ markdown, onOpenLink }) => {
    const styles = useStyles();
    const rules = useMemo(
      () => createRules(styles, onOpenLink),
      [styles, onOpenLink],
    );
    return (
      <Markdown
        markdownit={parser}
        rules={rules}
        style={styles}
        mergeStyle={false}>
        {markdown}
      </Markdown>
    );
  },
);
