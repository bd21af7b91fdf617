import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import type { TextEdit, TextRange } from '@candlewright/core/conditions';

interface ConditionText {
  text: string;
  selection: TextRange;
  /** Changes the text and moves the cursor from outside the input. */
  applyEdit: (edit: TextEdit) => void;
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
}

function createCursor(index: number): TextRange {
  return { start: index, end: index };
}

export function useConditionText(initialText: string): ConditionText {
  const [text, setText] = useState(initialText);
  const [selection, setSelection] = useState(createCursor(initialText.length));
  // A permanently controlled selection lags behind fast typing on Android and moves the cursor.
  const [isSelectionControlled, setIsSelectionControlled] = useState(true);
  return {
    text,
    // The text and selection events arrive separately, in an order that depends on the platform.
    selection: selection.end > text.length ? createCursor(text.length) : selection,
    applyEdit: (edit) => {
      setText(edit.text);
      setSelection(createCursor(edit.cursor));
      setIsSelectionControlled(true);
    },
    inputProps: {
      value: text,
      selection: isSelectionControlled ? selection : undefined,
      onChangeText: (nextText) => {
        setText(nextText);
        setIsSelectionControlled(false);
      },
      onSelectionChange: ({ nativeEvent }) => setSelection(nativeEvent.selection),
    },
  };
}
