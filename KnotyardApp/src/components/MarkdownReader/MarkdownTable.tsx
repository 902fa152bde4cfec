import React, { createContext, useContext } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { radius, space } from '@knotyard/contract/tokens';
import { themedStyles } from '../../styles/theme';
import { getNodeText } from './getNodeText';

// Flexbox can't size a column by all its rows, so its longest text does.
const LETTER_WIDTH = { th: 7, td: 8.5 };
const WIDEST_TEXT = 132;
// Small enough for three columns to fit a 320-point screen.
const CELL_PADDING = 6;

const ALIGNMENTS: Record<string, 'center' | 'flex-end'> = {
  'text-align:center': 'center',
  'text-align:right': 'flex-end',
};

const measureColumns = (table: ASTNode): number[] => {
  const widths: number[] = [];
  const cells = table.children
    .flatMap(part => part.children)
    .flatMap(row => row.children);
  for (const cell of cells) {
    const width =
      getNodeText(cell).length * LETTER_WIDTH[cell.type === 'th' ? 'th' : 'td'];
    widths[cell.index] = Math.max(
      widths[cell.index] ?? space.lg,
      Math.min(width, WIDEST_TEXT),
    );
  }
  return widths;
};

const ColumnWidths = createContext<number[]>([]);

interface TablePartProps {
  node: ASTNode;
  children: React.ReactNode;
}

export const MarkdownTable: React.FC<TablePartProps> = ({ node, children }) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      alwaysBounceHorizontal={false}
      style={styles.frame}
      contentContainerStyle={styles.stretch}>
      <View role="table" style={styles.stretch}>
        <ColumnWidths value={measureColumns(node)}>{children}</ColumnWidths>
      </View>
    </ScrollView>
  );
};

export const TableRow: React.FC<TablePartProps> = ({ node, children }) => {
  const styles = useStyles();
  const isHeader = node.children[0]?.type === 'th';
  return (
    <View role="row" style={[styles.row, !isHeader && styles.ruled]}>
      {children}
    </View>
  );
};

export const TableCell: React.FC<TablePartProps> = ({ node, children }) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const textWidth = useContext(ColumnWidths)[node.index] ?? 0;
  return (
    <View
      role={node.type === 'th' ? 'columnheader' : 'cell'}
      style={[
        styles.cell,
        {
          width: textWidth * fontScale + 2 * CELL_PADDING,
          alignItems: ALIGNMENTS[node.attributes.style],
        },
      ]}>
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  stretch: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingHorizontal: CELL_PADDING },
  cell: {
    flexGrow: 1,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: space.xs + 2,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
