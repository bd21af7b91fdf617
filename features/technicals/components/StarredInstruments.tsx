import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { DayChange, useInstruments } from '@/features/instruments';
import { AppText, ChipScroller } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import type { Quote } from '@candlewright/core/brokers';
import { formatInstrumentId, MISSING_VALUE } from '@candlewright/core/format';
import type { InstrumentId } from '@candlewright/core/market';

import { formatLastPrice } from './format-last-price';

interface StarredInstrumentsProps {
  starredIds: readonly InstrumentId[];
  selectedId: InstrumentId;
  quotes: ReadonlyMap<InstrumentId, Quote> | undefined;
  onSelect: (instrumentId: InstrumentId) => void;
}

export function StarredInstruments({
  starredIds,
  selectedId,
  quotes,
  onSelect,
}: StarredInstrumentsProps): ReactNode {
  const { byId } = useInstruments();
  if (starredIds.length === 0) return null;
  return (
    <ChipScroller>
      {starredIds.map((id) => {
        const instrument = byId.get(id);
        const quote = quotes?.get(id);
        const isSelected = id === selectedId;
        return (
          <Pressable
            key={id}
            role="button"
            onPress={() => onSelect(id)}
            className={mergeClasses(
              'rounded-control px-3 py-2 active:opacity-60',
              isSelected ? 'bg-brand-tint' : 'bg-card',
            )}
          >
            <AppText
              variant="label"
              tone={isSelected ? 'brand' : 'content'}
              className="font-semibold"
            >
              {formatInstrumentId(id)}
            </AppText>
            <View className="flex-row gap-2">
              <AppText variant="caption" tone="muted" isNumeric>
                {instrument && quote ? formatLastPrice(instrument, quote.lastPrice) : MISSING_VALUE}
              </AppText>
              {quote && <DayChange quote={quote} />}
            </View>
          </Pressable>
        );
      })}
    </ChipScroller>
  );
}
