import { createContext, type ReactNode, useContext } from 'react';
import type { TextStyle } from 'react-native';

import type { ContentAssets } from '../../lib/richText/contentAssets';

export type RichTextVariant = 'question' | 'option' | 'body' | 'label' | 'lesson';

export type RichTextStyle = TextStyle & { color: string; fontSize: number; lineHeight: number };

export type RichTextOptions = {
  assets: ContentAssets;
  textStyle: RichTextStyle;
  variant: RichTextVariant;
  renderBlank?: (blankNumber: number) => ReactNode;
};

export const RichTextContext = createContext<RichTextOptions | null>(null);

export function useRichTextOptions(): RichTextOptions {
  const options = useContext(RichTextContext);
  if (!options) throw new Error('useRichTextOptions requires a RichTextContext provider');
  return options;
}
