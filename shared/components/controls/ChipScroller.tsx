import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** One row of chips that scrolls sideways, through the 16-point padding of its parent. */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
