import type { ReactNode } from 'react';

import { AppText } from '@/shared/components';
import type { TextRange } from '@candlewright/core/conditions';

/** Marks an empty range, where something is missing. */
const GAP_MARK = ' … ';

/** Shows `text` with `range` underlined as an error. */
export function MarkedText({ text, range }: { text: string; range?: TextRange }): ReactNode {
  if (!range) return <AppText variant="strong">{text}</AppText>;
  return (
    <AppText variant="strong">
      {text.slice(0, range.start)}
      <AppText testID="error-range" variant="strong" tone="loss" className="underline">
        {text.slice(range.start, range.end) || GAP_MARK}
      </AppText>
      {text.slice(range.end)}
    </AppText>
  );
}
