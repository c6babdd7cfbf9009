import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import type { Selection, TextEdit } from '../../lib/richText/textEdits';

type TextEditing = {
  applyEdit: (edit: TextEdit) => void;
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
};

/** Applies toolbar edits at the cursor of a text input, or at the end when it never had one. */
export function useTextEditing(text: string, onChangeText: (text: string) => void): TextEditing {
  const lastSelection = useRef<Selection>({ start: Infinity, end: Infinity });
  // The selection is controlled only directly after an edit: Android's cursor jumps when it always is.
  const [editedSelection, setEditedSelection] = useState<Selection>();

  function applyEdit(edit: TextEdit) {
    const { start, end } = lastSelection.current;
    const selection = {
      start: Math.min(start, end, text.length),
      end: Math.min(Math.max(start, end), text.length),
    };
    const result = edit({ text, selection });
    lastSelection.current = result.selection;
    setEditedSelection(result.selection);
    onChangeText(result.text);
  }

  return {
    applyEdit,
    inputProps: {
      value: text,
      selection: editedSelection,
      onChangeText(typedText) {
        setEditedSelection(undefined);
        onChangeText(typedText);
      },
      onSelectionChange({ nativeEvent }) {
        lastSelection.current = nativeEvent.selection;
        setEditedSelection(undefined);
      },
    },
  };
}
