import { memo, type ReactNode, useMemo } from 'react';

import { type ContentAssets, EMPTY_CONTENT_ASSETS } from '../../lib/richText/contentAssets';
import type { BlockNode } from '../../lib/richText/document';
import { parseRichText } from '../../lib/richText/parseRichText';
import { type ColorName, useTextStyle, useTheme } from '../../theme';
import { RichBlocks } from './RichBlocks';
import { RichTextContext, type RichTextVariant } from './RichTextContext';

type DisplayProps = {
  assets?: ContentAssets;
  variant?: RichTextVariant;
  color?: ColorName;
  /** Receives the n of `[[n]]`. Without it, a blank is displayed as typed. */
  renderBlank?: (blankNumber: number) => ReactNode;
};

const LESSON_LINE_HEIGHT_RATIO = 1.6;

/** Displays content that is already parsed, such as one row of a virtualized list. */
export function ParsedRichText({
  blocks,
  assets = EMPTY_CONTENT_ASSETS,
  variant = 'body',
  color = 'text',
  renderBlank,
}: DisplayProps & { blocks: BlockNode[] }): ReactNode {
  const { colors } = useTheme();
  const isLesson = variant === 'lesson';
  const { fontFamily, fontSize, lineHeight } = useTextStyle(isLesson ? 'option' : variant);
  const textStyle = {
    color: colors[color],
    fontFamily,
    fontSize,
    lineHeight: isLesson ? Math.round(fontSize * LESSON_LINE_HEIGHT_RATIO) : lineHeight,
  };

  return (
    <RichTextContext value={{ assets, textStyle, renderBlank, variant }}>
      <RichBlocks blocks={blocks} />
    </RichTextContext>
  );
}

export const RichText = memo(function RichText({
  source,
  ...displayProps
}: DisplayProps & { source: string }) {
  const blocks = useMemo(() => parseRichText(source), [source]);
  return <ParsedRichText blocks={blocks} {...displayProps} />;
});
