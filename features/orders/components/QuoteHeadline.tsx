import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayChange, FeedLabel } from '@/features/instruments';
import { AppText } from '@/shared/components';
import { formatDate, formatPrice } from '@candlewright/core/format';
import { type Instrument, parseExchangeDate } from '@candlewright/core/market';

import type { MarketPrice } from '../hooks/useMarketPrice';

interface QuoteHeadlineProps {
  instrument: Instrument;
  marketPrice: MarketPrice;
}

export function QuoteHeadline({ instrument, marketPrice }: QuoteHeadlineProps): ReactNode {
  const { t } = useTranslation('orders');
  const { quote, feed } = marketPrice;
  return (
    <View className="gap-1">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="title" className="text-[20px]">
            {instrument.symbol}
          </AppText>
          {instrument.expiry !== undefined && (
            <AppText variant="label" tone="muted">
              {t('ticket.expiry', { date: formatDate(parseExchangeDate(instrument.expiry)) })}
            </AppText>
          )}
        </View>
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
