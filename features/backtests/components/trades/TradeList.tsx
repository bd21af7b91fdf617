import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, RemoteView } from '@/shared/components';
import type { FinishedBacktest, InstrumentResult, StoredTrade } from '@candlewright/core/backtests';
import { formatCount } from '@candlewright/core/format';

import { useTrades } from '../../hooks/useTrades';
import { getTradedInstrument } from '../../services/traded-instrument';

import { InstrumentSummary } from './InstrumentSummary';
import { TradeRow } from './TradeRow';

interface TradeListProps {
  backtest: FinishedBacktest;
  /** Omit it to list the trades of all instruments. */
  result?: InstrumentResult;
}

export function TradeList({ backtest, result }: TradeListProps): ReactNode {
  const { t } = useTranslation('backtests');
  const router = useRouter();
  const {
    data: trades = [],
    error,
    hasNextPage,
    fetchNextPage,
  } = useTrades(backtest, result?.instrumentId);
  const tradeCount = (result ?? backtest.summary).metrics.trades;

  function loadNextPage(): void {
    void fetchNextPage({ cancelRefetch: false });
  }

  function renderTrade({ item: trade }: { item: StoredTrade }): ReactElement {
    const { name, tickSize } = getTradedInstrument(backtest, trade.instrumentId);
    return (
      <TradeRow
        trade={trade}
        timeframe={backtest.rules.timeframe}
        tickSize={tickSize}
        instrumentName={result ? undefined : name}
        onPress={() => router.push(`/backtests/${backtest.id}/trades/${trade.index}`)}
      />
    );
  }

  return (
    <FlashList
      data={trades}
      keyExtractor={({ index }) => String(index)}
      renderItem={renderTrade}
      onEndReached={hasNextPage ? loadNextPage : undefined}
      onEndReachedThreshold={4}
      ListHeaderComponent={
        <View className="gap-4 pb-2">
          {result && <InstrumentSummary backtest={backtest} result={result} />}
          {tradeCount > 0 && (
            <AppText role="heading" variant="label" tone="muted">
              {t('trades.heading', {
                trades: t('tradeCount', { count: tradeCount, total: formatCount(tradeCount) }),
              })}
            </AppText>
          )}
        </View>
      }
      ListFooterComponent={
        trades.length < tradeCount ? (
          <RemoteView source={{ data: undefined, error, refetch: loadNextPage }}>
            {() => null}
          </RemoteView>
        ) : null
      }
    />
  );
}
