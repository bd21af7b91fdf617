import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuoteBatch } from '@/features/instruments';
import { AppText, ErrorNotice, RemoteView } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import type { Instrument, Timeframe } from '@candlewright/core/market';

import { useTechnicals } from '../hooks/useTechnicals';

import { PriceChartPanel } from './PriceChartPanel';
import { VerdictPanel } from './VerdictPanel';
import { VoteTable } from './VoteTable';

// A new quote changes only the chart, and a tap on a time frame changes none of these at first.
const MemoizedVerdictPanel = memo(VerdictPanel);
const MemoizedPriceChartPanel = memo(PriceChartPanel);
const MemoizedVoteTable = memo(VoteTable);

interface TechnicalsReportProps {
  instrument: Instrument;
  timeframe: Timeframe;
  quoteBatch: QuoteBatch | undefined;
}

/** While another time frame loads, the last one stays in place, dimmed. */
export function TechnicalsReport({
  instrument,
  timeframe,
  quoteBatch,
}: TechnicalsReportProps): ReactNode {
  const { t } = useTranslation('technicals');
  const { id, tickSize } = instrument;
  const source = useTechnicals({ instrumentId: id, timeframe });
  return (
    <RemoteView source={source}>
      {(technicals) => (
        <View
          aria-busy={source.isSwitching}
          testID={`technicals-${id}-${technicals.timeframe}`}
          className={mergeClasses('gap-4', source.isSwitching ? 'opacity-40' : 'opacity-100')}
        >
          <MemoizedVerdictPanel technicals={technicals} />
          {source.error && <ErrorNotice error={source.error} onRetry={source.refetch} />}
          <MemoizedPriceChartPanel
            instrument={instrument}
            technicals={technicals}
            quoteBatch={quoteBatch}
          />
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
