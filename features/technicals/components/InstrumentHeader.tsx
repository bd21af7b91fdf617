import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayChange, FeedLabel, type QuoteBatch, useCalendars } from '@/features/instruments';
import { AppText } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { getMarketSchedule, getNextOpenTime, isMarketOpen } from '@candlewright/core/calendar';
import { formatExchangeTime, formatInstrumentId, formatPrice } from '@candlewright/core/format';
import type { Instrument } from '@candlewright/core/market';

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
  const { id, name, exchange, tickSize } = instrument;
  const quote = quoteBatch?.quotes.get(id);
  return (
    <View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText role="heading" variant="title" className="shrink">
          {formatInstrumentId(id)}
        </AppText>
        <AppText variant="title" isNumeric testID="last-price">
          {formatPrice(quote?.lastPrice ?? null, tickSize)}
        </AppText>
      </View>
      <View className="flex-row justify-between gap-3">
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={1}
          className="flex-1"
        >{`${exchange} · ${name}`}</AppText>
        <DayChange quote={quote} tickSize={tickSize} />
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
