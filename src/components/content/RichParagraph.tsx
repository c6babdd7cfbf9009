import type { ReactNode } from 'react';
import { type AccessibilityProps, Linking, StyleSheet, Text, View } from 'react-native';

import type { InlineNode, TextNode } from '../../lib/richText/document';
import { splitIntoWords, type Word } from '../../lib/richText/splitIntoWords';
import { summarizeInline } from '../../lib/richText/summarizeRichText';
import { spacing, useTheme } from '../../theme';
import { RichFormula } from './RichFormula';
import { useRichTextOptions } from './RichTextContext';
import { getMarkStyle } from './textMarks';

type Props = { inlines: InlineNode[]; role?: 'heading' };

function TextSpan({ node: { text, marks }, ...accessibilityProps }: { node: TextNode } & AccessibilityProps) {
  const { colors } = useTheme();
  const { textStyle, variant } = useRichTextOptions();
  // Opening a link from a question would leave the exam.
  const linkUrl = variant === 'lesson' ? marks.linkUrl : undefined;
  const markStyle = getMarkStyle({ ...marks, linkUrl }, textStyle.fontSize, colors);
  const linkProps = linkUrl && { role: 'link' as const, onPress: () => void Linking.openURL(linkUrl) };
  return (
    <Text style={[textStyle, styles.shrinkable, markStyle]} {...accessibilityProps} {...linkProps}>
      {text}
    </Text>
  );
}

/** Maps the first node of each run between blanks to the run's text, which a screen reader reads at once. */
function createRunLabels(words: Word[]): Map<InlineNode, string> {
  const labels = new Map<InlineNode, string>();
  let runStart: InlineNode | null = null;
  for (const node of words.flat()) {
    runStart = node.type === 'blank' ? null : (runStart ?? node);
    if (runStart) labels.set(runStart, (labels.get(runStart) ?? '') + summarizeInline(node));
  }
  return labels;
}

function WrappingLine({ words }: { words: Word[] }) {
  const { renderBlank, textStyle } = useRichTextOptions();
  const runLabels = createRunLabels(words);

  function renderNode(node: InlineNode, nodeIndex: number) {
    if (node.type === 'blank') {
      return (
        <View key={nodeIndex} style={styles.blank}>
          {renderBlank?.(node.blankNumber)}
        </View>
      );
    }
    const label = runLabels.get(node);
    const accessibilityProps = label?.trim() ? { 'aria-label': label } : { 'aria-hidden': true };
    if (node.type === 'formula') return <RichFormula key={nodeIndex} node={node} {...accessibilityProps} />;
    return <TextSpan key={nodeIndex} node={node} role="group" {...accessibilityProps} />;
  }

  return (
    <View style={[styles.line, { minHeight: textStyle.lineHeight }]}>
      {words.map((word, wordIndex) => (
        <View key={wordIndex} style={styles.word}>
          {word.map(renderNode)}
        </View>
      ))}
    </View>
  );
}

function isFlowingText(node: InlineNode): node is TextNode {
  return node.type === 'text' && !node.marks.script;
}

/**
 * Native text can neither shift a span off the baseline nor hold a focusable view reliably, so a
 * paragraph with a blank, a formula or a subscript is laid out as a wrapping row of words.
 */
export function RichParagraph({ inlines, role }: Props): ReactNode {
  const { renderBlank, textStyle } = useRichTextOptions();
  const nodes = inlines.map((node): InlineNode =>
    node.type === 'blank' && !renderBlank ? { type: 'text', text: node.source, marks: {} } : node,
  );

  if (nodes.every(isFlowingText)) {
    return (
      <Text role={role} style={textStyle}>
        {nodes.map((node, nodeIndex) =>
          Object.keys(node.marks).length === 0 ? node.text : <TextSpan key={nodeIndex} node={node} />,
        )}
      </Text>
    );
  }
  return (
    <View role={role}>
      {splitIntoWords(nodes).map((words, lineIndex) => (
        <WrappingLine key={lineIndex} words={words} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
  blank: { flexShrink: 1, paddingVertical: spacing.xs },
});
