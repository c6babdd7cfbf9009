import { createContext, useContext, type ReactNode } from 'react';

import { typography, type TextVariant } from './tokens';

export const EXAM_FONT_SIZES = ['S', 'M', 'L', 'XL'] as const;
export type ExamFontSize = (typeof EXAM_FONT_SIZES)[number];

const FONT_SCALES: Record<ExamFontSize, number> = { S: 0.9, M: 1, L: 1.2, XL: 1.45 };

const FontScaleContext = createContext(FONT_SCALES.M);

type Props = { fontSize: ExamFontSize; children: ReactNode };

/** Scales every descendant `Text`, in addition to the system font scale. */
export function FontScaleProvider({ fontSize, children }: Props) {
  return <FontScaleContext value={FONT_SCALES[fontSize]}>{children}</FontScaleContext>;
}

export function useFontScale(): number {
  return useContext(FontScaleContext);
}

export function useTextStyle(variant: TextVariant): {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
} {
  const fontScale = useFontScale();
  const style = typography[variant];
  return { ...style, fontSize: style.fontSize * fontScale, lineHeight: style.lineHeight * fontScale };
}
