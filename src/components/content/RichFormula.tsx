import { type ReactNode, useState } from 'react';
import { type AccessibilityProps, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { findFormula, type Formula } from '../../lib/richText/contentAssets';
import type { FormulaNode } from '../../lib/richText/document';
import { summarizeTex } from '../../lib/richText/summarizeRichText';
import { OverflowScrollView } from './OverflowScrollView';
import { useRichTextOptions } from './RichTextContext';
import { MONOSPACE_FONT } from './textMarks';

// Inter's lower-case letters are taller than those of TeX's font at the same size.
const FORMULA_SCALE = 1.12;
// Half the difference between Inter's ascent and descent.
const BASELINE_BELOW_CENTER_EM = 0.364;
const MIN_FIT_SCALE = 0.7;

/** Words are centred vertically in their line, so these margins put the formula on their baseline. */
function getBaselineMargins(formula: Formula, emSize: number): { marginTop: number; marginBottom: number } {
  const belowCenter = (formula.depthEm + BASELINE_BELOW_CENTER_EM / FORMULA_SCALE) * emSize;
  const aboveCenter = formula.heightEm * emSize - belowCenter;
  return {
    marginTop: Math.max(0, belowCenter - aboveCenter),
    marginBottom: Math.max(0, aboveCenter - belowCenter),
  };
}

/** A formula that is wider than its line shrinks, and scrolls once it would become hard to read. */
export function RichFormula({
  node,
  ...accessibilityProps
}: { node: FormulaNode } & AccessibilityProps): ReactNode {
  const { assets, textStyle } = useRichTextOptions();
  const { fontScale } = useWindowDimensions();
  const [shrunkWidth, setShrunkWidth] = useState<number | null>(null);
  const formula = findFormula(assets, node);

  if (!formula) {
    return (
      <Text style={[textStyle, styles.source]} {...accessibilityProps}>
        {node.tex}
      </Text>
    );
  }

  const fullEmSize = textStyle.fontSize * fontScale * FORMULA_SCALE;
  const fullWidth = Math.ceil(formula.widthEm * fullEmSize);
  const fitScale = shrunkWidth ? Math.min(1, shrunkWidth / fullWidth) : 1;
  const emSize = fullEmSize * Math.max(fitScale, MIN_FIT_SCALE);
  const drawing = (
    <SvgXml
      xml={formula.svg}
      width={formula.widthEm * emSize}
      height={formula.heightEm * emSize}
      color={textStyle.color}
    />
  );

  return (
    <View
      accessible
      role="math"
      aria-label={summarizeTex(node.tex)}
      {...accessibilityProps}
      style={[styles.frame, { width: fullWidth }, !node.isBlock && getBaselineMargins(formula, emSize)]}
      onLayout={({ nativeEvent: { layout } }) =>
        setShrunkWidth(layout.width < fullWidth - 1 ? layout.width : null)
      }
    >
      {fitScale < MIN_FIT_SCALE ? <OverflowScrollView>{drawing}</OverflowScrollView> : drawing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  source: { flexShrink: 1, fontFamily: MONOSPACE_FONT },
});
