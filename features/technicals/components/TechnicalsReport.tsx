import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CandleChart } from '@/shared/charts';
import { AppText, ErrorNotice, Panel, RemoteView } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import { formatInstrumentId } from '@candlewright/core/format';
import type { Instrument, Timeframe } from '@candlewright/core/market';
import { buildLiveCandles, type LivePrice } from '@candlewright/core/technicals';

import { useTechnicals } from '../hooks/useTechnicals';

import { VerdictPanel } from './VerdictPanel';
import { VoteTable } from './VoteTable';

// Quotes arrive more often than votes, and need not render the tables again.
const MemoizedVoteTable = memo(VoteTable);

interface TechnicalsReportProps {
  instrument: Instrument;
  timeframe: Timeframe;
  livePrice: LivePrice | undefined;
}

/** While another time frame loads, the last one stays in place, dimmed. */
export function TechnicalsReport({
  instrument: { id, tickSize },
  timeframe,
  livePrice,
}: TechnicalsReportProps): ReactNode {
  const { t } = useTranslation('technicals');
  const source = useTechnicals({ instrumentId: id, timeframe });
  return (
    <RemoteView source={source}>
      {(technicals) => (
        <View
          aria-busy={source.isSwitching}
          testID={`technicals-${id}-${technicals.timeframe}`}
          className={mergeClasses('gap-4', source.isSwitching ? 'opacity-40' : 'opacity-100')}
        >
          <VerdictPanel technicals={technicals} />
          {source.error && <ErrorNotice error={source.error} onRetry={source.refetch} />}
          <Panel>
            <CandleChart
              label={formatInstrumentId(id)}
              candles={buildLiveCandles(technicals, livePrice)}
              timeframe={technicals.timeframe}
              tickSize={tickSize}
              showsLastPrice
              height={220}
            />
          </Panel>
          <MemoizedVoteTable
            title={t('table.oscillators')}
            group={technicals.summary.oscillators}
            tickSize={tickSize}
          />
          <MemoizedVoteTable
            title={t('table.averages')}
            group={technicals.summary.averages}
            tickSize={tickSize}
          />
          <AppText variant="caption" tone="muted" className="px-4 text-center">
            {t('explanation')}
          </AppText>
        </View>
      )}
    </RemoteView>
  );
}
