import { Platform, type TextStyle } from 'react-native';

import type { TextMarks } from '../../lib/richText/document';
import { type Colors, fonts } from '../../theme';

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

const SCRIPT_SCALE = 0.72;
const SCRIPT_OFFSETS_EM = { sub: 0.28, sup: -0.26 };

export function getMarkStyle(marks: TextMarks, fontSize: number, colors: Colors): TextStyle {
  return {
    ...(marks.isBold && { fontFamily: fonts.bold }),
    ...(marks.isItalic && { fontFamily: marks.isBold ? fonts.boldItalic : fonts.italic }),
    ...(marks.isCode && { fontFamily: MONOSPACE_FONT, backgroundColor: colors.muted, color: colors.text }),
    ...(marks.linkUrl && { color: colors.primary, textDecorationLine: 'underline' }),
    ...(marks.script && {
      fontSize: fontSize * SCRIPT_SCALE,
      transform: [{ translateY: fontSize * SCRIPT_OFFSETS_EM[marks.script] }],
    }),
  };
}
