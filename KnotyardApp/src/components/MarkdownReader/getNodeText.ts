import type { ASTNode } from 'react-native-markdown-display';

/** The text of `node` and its descendants, without markup. */
export const getNodeText = (node: ASTNode): string =>
  (node.content ?? '') + node.children.map(getNodeText).join('');
