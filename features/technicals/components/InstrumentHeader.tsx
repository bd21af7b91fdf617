import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayChange, FeedLabel, type QuoteBatch, useCalendars } from '@/features/instruments';
import { AppText } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { getMarketSchedule, getNextOpenTime, isMarketOpen } from '@candlewright/core/calendar';
import { formatDate, formatExchangeTime } from '@candlewright/core/format';
import { type Instrument, parseExchangeDate } from '@candlewright/core/market';

import { formatLastPrice } from './format-last-price';

/** A younger price is covered by the verdict's own source and age. */
const DELAYED_QUOTE_AGE_MS = 20_000;

interface InstrumentHeaderProps {
  instrument: Instrument;
  quoteBatch: QuoteBatch | undefined;
}

export function InstrumentHeader({ instrument, quoteBatch }: InstrumentHeaderProps): ReactNode {
  const { t } = useTranslation('technicals');
  const now = useNow(5000);
  const schedule = getMarketSchedule(useCalendars(), instrument);
  const { id, symbol, name, type, exchange, expiry, tickSize } = instrument;
  const quote = quoteBatch?.quotes.get(id);
  return (
    <View>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="title" className="text-[20px] leading-[32px]">
            {symbol}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {`${exchange} · ${expiry ? formatDate(parseExchangeDate(expiry)) : name}`}
          </AppText>
        </View>
        <View className="items-end">
          <AppText variant="title" isNumeric>
            {formatLastPrice(instrument, quote?.lastPrice ?? null)}
          </AppText>
          <DayChange quote={quote} tickSize={type === 'index' ? undefined : tickSize} />
        </View>
      </View>
      {quoteBatch && now - quoteBatch.asOf > DELAYED_QUOTE_AGE_MS && (
        <FeedLabel source={quoteBatch.source} asOf={quoteBatch.asOf} />
      )}
      {!isMarketOpen(schedule, now) && (
        <AppText variant="label" tone="brand" className="mt-1">
          {t('marketClosed', {
            openTime: formatExchangeTime(getNextOpenTime(schedule, now), 'EEE HH:mm'),
          })}
        </AppText>
      )}
    </View>
  );
}
