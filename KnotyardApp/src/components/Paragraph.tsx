import React from 'react';
import { isRightToLeft } from '@knotyard/contract/bidi';
import { layout } from '../styles/layout';
import { Text } from './Text';

interface ParagraphProps extends React.ComponentProps<typeof Text> {
  children: string;
}

/** A block of a user's writing, aligned to the side that its script starts on. */
export const Paragraph: React.FC<ParagraphProps> = ({ style, ...props }) => (
  <Text
    style={[isRightToLeft(props.children) && layout.rightAligned, style]}
    {...props}
  />
);
