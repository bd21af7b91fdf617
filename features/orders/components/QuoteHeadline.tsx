import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayChange, FeedLabel } from '@/features/instruments';
import { AppText } from '@/shared/components';
import { formatInstrumentId, formatPrice } from '@candlewright/core/format';
import type { Instrument } from '@candlewright/core/market';

import type { MarketPrice } from '../hooks/useMarketPrice';

interface QuoteHeadlineProps {
  instrument: Instrument;
  marketPrice: MarketPrice;
}

export function QuoteHeadline({ instrument, marketPrice }: QuoteHeadlineProps): ReactNode {
  const { quote, feed } = marketPrice;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" variant="title">
          {formatInstrumentId(instrument.id)}
        </AppText>
        <AppText variant="title" isNumeric>
          {formatPrice(quote?.lastPrice ?? null, instrument.tickSize)}
        </AppText>
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {feed && <FeedLabel source={feed.source} asOf={feed.asOf} />}
        </View>
        <DayChange quote={quote} />
      </View>
    </View>
  );
}
