import React, { Fragment, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MarkdownIt } from 'react-native-markdown-display';
import { isRightToLeft } from '@knotyard/contract/bidi';
import { layout } from '../../styles/layout';
import { Text } from '../Text';

const { linkify } = new MarkdownIt();

interface LinkedTextProps {
  text: string;
  onOpenLink: (url: string) => void;
}

/** Plain text, exactly as it was typed, whose web addresses can be opened. */
export const LinkedText: React.FC<LinkedTextProps> = ({ text, onOpenLink }) => {
  const links = useMemo(
    () =>
      linkify.match(text)?.filter(({ schema }) => /^https?:$/.test(schema)) ??
      [],
    [text],
  );
  const endOf = (index: number): number => links[index]?.lastIndex ?? 0;

  return (
    <Text
      selectable
      variant="reading"
      style={isRightToLeft(text) && layout.rightAligned}>
      {links.map((link, index) => (
        <Fragment key={link.index}>
          {text.slice(endOf(index - 1), link.index)}
          <Text
            role="link"
            variant="reading"
            tone="link"
            style={styles.link}
            onPress={() => onOpenLink(link.url)}>
            {link.raw}
          </Text>
        </Fragment>
      ))}
      {text.slice(endOf(links.length - 1))}
    </Text>
  );
};

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
