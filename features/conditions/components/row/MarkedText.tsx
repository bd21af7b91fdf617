import type { ReactNode } from 'react';

import { AppText } from '@/shared/components';
import type { TextRange } from '@candlewright/core/conditions';

/** Marks an empty range, where something is missing. */
const GAP_MARK = ' ? ';
const ELLIPSIS = '…';

interface MarkedTextProps {
  text: string;
  range?: TextRange;
  /** The most characters to show on each side of `range`. */
  contextLength?: number;
}

/** Shows `text` with `range` underlined as an error. */
export function MarkedText({
  text,
  range,
  contextLength = text.length,
}: MarkedTextProps): ReactNode {
  if (!range) return <AppText variant="strong">{text}</AppText>;
  const excerptStart = Math.max(range.start - contextLength, 0);
  const excerptEnd = range.end + contextLength;
  return (
    <AppText variant="strong">
      {excerptStart > 0 && ELLIPSIS}
      {text.slice(excerptStart, range.start)}
      <AppText testID="error-range" variant="strong" tone="loss" className="underline">
        {text.slice(range.start, range.end) || GAP_MARK}
      </AppText>
      {text.slice(range.end, excerptEnd)}
      {excerptEnd < text.length && ELLIPSIS}
    </AppText>
  );
}
