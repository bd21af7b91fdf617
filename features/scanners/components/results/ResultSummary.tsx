import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeedLabel } from '@/features/instruments';
import { AppText, Panel } from '@/shared/components';
import { formatDate, formatDateTime } from '@candlewright/core/format';
import { isIntraday, type Timeframe } from '@candlewright/core/market';
import type { ScanResult } from '@candlewright/core/scanners';

import { UncheckedNotice } from './UncheckedNotice';

function describeOutcome(t: TFunction<'scanners'>, { matches, checkedCount }: ScanResult): string {
  if (checkedCount === 0) return t('result.noneChecked');
  return matches.length === 0
    ? t('result.noMatches')
    : t('result.matchCount', { count: matches.length });
}

function describeCoverage(
  t: TFunction<'scanners'>,
  { checkedCount, barTime, isBarForming }: ScanResult,
  timeframe: Timeframe,
): string | null {
  if (barTime === null || checkedCount === 0) return null;
  const stocks = t('stockCount', { count: checkedCount });
  if (isIntraday(timeframe))
    return t('result.intradayBar', { stocks, timeframe, time: formatDateTime(barTime) });
  return t(isBarForming ? 'result.formingDayBar' : 'result.closedDayBar', {
    stocks,
    date: formatDate(barTime),
  });
}

export function ResultSummary({
  result,
  timeframe,
}: {
  result: ScanResult;
  timeframe: Timeframe;
}): ReactNode {
  const { t } = useTranslation('scanners');
  const coverage = describeCoverage(t, result, timeframe);
  return (
    <Panel>
      <View className="gap-1">
        <AppText
          role="heading"
          aria-live="polite"
          variant={result.matches.length > 0 ? 'title' : 'heading'}
        >
          {describeOutcome(t, result)}
        </AppText>
        {coverage ? (
          <AppText variant="caption" tone="muted">
            {coverage}
          </AppText>
        ) : null}
      </View>
      <FeedLabel source={result.source} asOf={result.asOf} />
      {result.unchecked.length > 0 && <UncheckedNotice unchecked={result.unchecked} />}
    </Panel>
  );
}
