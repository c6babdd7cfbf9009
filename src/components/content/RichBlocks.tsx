import { type ReactNode, useState } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import type { BlockNode, ListNode, TableNode } from '../../lib/richText/document';
import { createThemedStyles, fonts, radius, spacing } from '../../theme';
import { Divider } from '../ui';
import { OverflowScrollView } from './OverflowScrollView';
import { RichFormula } from './RichFormula';
import { RichImage } from './RichImage';
import { RichParagraph } from './RichParagraph';
import { RichTextContext, type RichTextStyle, useRichTextOptions } from './RichTextContext';
import { getColumnWidthsEm } from './tableColumns';
import { MONOSPACE_FONT } from './textMarks';

const HEADING_SCALE = 1.1;
const COMPACT_SCALE = 0.9;
const CODE_SCALE = 0.8;
const TABLE_BORDER_WIDTH = 1;

type TextStyleScopeProps = { fontFamily?: string; scale?: number; children: ReactNode };

function TextStyleScope({ fontFamily, scale = 1, children }: TextStyleScopeProps) {
  const options = useRichTextOptions();
  const textStyle: RichTextStyle = {
    ...options.textStyle,
    fontFamily: fontFamily ?? options.textStyle.fontFamily,
    fontSize: options.textStyle.fontSize * scale,
    lineHeight: Math.round(options.textStyle.lineHeight * scale),
  };
  return <RichTextContext value={{ ...options, textStyle }}>{children}</RichTextContext>;
}

function RichList({ list }: { list: ListNode }) {
  const styles = useStyles();
  const { textStyle } = useRichTextOptions();
  return (
    <View style={styles.list}>
      {list.items.map((blocks, itemIndex) => (
        <View key={itemIndex} style={styles.listItem}>
          <Text style={[textStyle, styles.listMarker]}>
            {list.firstNumber === null ? '•' : `${list.firstNumber + itemIndex}.`}
          </Text>
          <View style={styles.listItemContent}>
            <RichBlocks blocks={blocks} />
          </View>
        </View>
      ))}
    </View>
  );
}

function RichTable({ table }: { table: TableNode }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const emSize = useRichTextOptions().textStyle.fontSize * COMPACT_SCALE * fontScale;
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const columnWidths = getColumnWidthsEm(table, availableWidth / emSize).map((widthEm) => widthEm * emSize);

  return (
    <View onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width - 2 * TABLE_BORDER_WIDTH)}>
      <OverflowScrollView style={styles.table} contentContainerStyle={styles.tableContent}>
        {table.rows.map((cells, rowIndex) => (
          <TextStyleScope
            key={rowIndex}
            fontFamily={rowIndex === 0 ? fonts.semibold : fonts.regular}
            scale={COMPACT_SCALE}
          >
            <View style={[styles.tableRow, rowIndex === 0 ? styles.tableHeader : styles.tableBodyRow]}>
              {cells.map((blocks, columnIndex) => (
                <View key={columnIndex} style={[styles.tableCell, { width: columnWidths[columnIndex] }]}>
                  <RichBlocks blocks={blocks} />
                </View>
              ))}
            </View>
          </TextStyleScope>
        ))}
      </OverflowScrollView>
    </View>
  );
}

function RichBlock({ block }: { block: BlockNode }) {
  const styles = useStyles();
  switch (block.type) {
    case 'paragraph':
      return <RichParagraph inlines={block.inlines} />;
    case 'heading':
      return (
        <TextStyleScope fontFamily={fonts.semibold} scale={HEADING_SCALE}>
          <RichParagraph inlines={block.inlines} role="heading" />
        </TextStyleScope>
      );
    case 'code':
      return (
        <View style={styles.code}>
          <TextStyleScope fontFamily={MONOSPACE_FONT} scale={CODE_SCALE}>
            <RichParagraph inlines={block.inlines} />
          </TextStyleScope>
        </View>
      );
    case 'quote':
      return (
        <View style={styles.quote}>
          <RichBlocks blocks={block.blocks} />
        </View>
      );
    case 'formula':
      return (
        <View style={styles.blockFormula}>
          <RichFormula node={block} />
        </View>
      );
    case 'image':
      return <RichImage key={block.imageId} node={block} />;
    case 'list':
      return <RichList list={block} />;
    case 'table':
      return <RichTable table={block} />;
    case 'rule':
      return <Divider />;
  }
}

export function RichBlocks({ blocks }: { blocks: BlockNode[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.blocks}>
      {blocks.map((block, blockIndex) => (
        <RichBlock key={blockIndex} block={block} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  blocks: { gap: spacing.md, maxWidth: '100%' },
  list: { gap: spacing.xs },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  listMarker: { minWidth: spacing.lg, textAlign: 'center' },
  listItemContent: { flex: 1 },
  code: { padding: spacing.md, borderRadius: radius.tile, backgroundColor: colors.muted },
  quote: { padding: spacing.md, borderRadius: radius.tile, backgroundColor: colors.primaryTint },
  blockFormula: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.xs },
  table: {
    flexGrow: 0,
    borderWidth: TABLE_BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  tableContent: { flexGrow: 1, flexDirection: 'column' },
  tableRow: { flexDirection: 'row' },
  tableHeader: { backgroundColor: colors.muted },
  tableBodyRow: { borderTopWidth: 1, borderColor: colors.border },
  tableCell: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
}));
