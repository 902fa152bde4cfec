import React from 'react';
import { ScrollView, Text as Span, View } from 'react-native';
import {
  type ASTNode,
  hasParents,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { isRightToLeft } from '@knotyard/contract/bidi';
import { layout } from '../../styles/layout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { getNodeText } from './getNodeText';
import { MarkdownTable, TableCell, TableRow } from './MarkdownTable';
import type { useStyles } from './styles';

const isRtlNode = (node: ASTNode): boolean => isRightToLeft(getNodeText(node));

const cell: RenderFunction = (node, children) => (
  <TableCell key={node.key} node={node}>
    {children}
  </TableCell>
);

export const createRules = (
  styles: ReturnType<typeof useStyles>,
  onOpenLink: (url: string) => void,
): RenderRules => {
  const heading =
    (level: number): RenderFunction =>
    (node, children) => (
      <View
        key={node.key}
        accessible
        role="heading"
        aria-level={level}
        style={node.index > 0 && styles.headingSpace}>
        {children}
      </View>
    );

  const link: RenderFunction = (node, children) => (
    <Span
      key={node.key}
      role="link"
      onPress={() => onOpenLink(node.attributes.href)}>
      {children}
    </Span>
  );

  const code: RenderFunction = node => (
    <ScrollView key={node.key} horizontal tabIndex={0} style={styles.codeFrame}>
      <Text selectable style={styles.code}>
        {node.content.trimEnd()}
      </Text>
    </ScrollView>
  );

  return {
    // Level 1 belongs to the screen's own title.
    heading1: heading(2),
    heading2: heading(2),
    heading3: heading(3),
    heading4: heading(4),
    heading5: heading(5),
    heading6: heading(6),
    link,
    blocklink: link,
    fence: code,
    code_block: code,

    // Loading a picture would tell its host who is reading, so it is a link.
    image: ({ key, attributes: { src, alt } }, _, parents) => (
      <Text
        key={key}
        variant="reading"
        style={styles.link}
        {...(!hasParents(parents, 'blocklink') && {
          role: 'link',
          onPress: () => onOpenLink(src),
        })}>
        <Icon name="image" size={14} tone="link" /> {alt || src}
      </Text>
    ),

    textgroup: (node, children) => (
      <Span key={node.key} style={isRtlNode(node) && layout.rightAligned}>
        {children}
      </Span>
    ),
    blockquote: (node, children) => (
      <View
        key={node.key}
        style={[
          styles.quote,
          isRtlNode(node) ? styles.rtlQuote : styles.ltrQuote,
        ]}>
        {children}
      </View>
    ),
    list_item: (node, children, [list]) => (
      <View
        key={node.key}
        style={[styles.list_item, isRtlNode(node) && styles.rtlListItem]}>
        <Text variant="reading" tone="muted" style={styles.listMarker}>
          {list?.type === 'ordered_list'
            ? `${(list.attributes.start ?? 1) + node.index}.`
            : '•'}
        </Text>
        <View style={styles.listContent}>{children}</View>
      </View>
    ),

    table: (node, children) => (
      <MarkdownTable key={node.key} node={node}>
        {children}
      </MarkdownTable>
    ),
    tr: (node, children) => (
      <TableRow key={node.key} node={node}>
        {children}
      </TableRow>
    ),
    th: cell,
    td: cell,
  };
};
