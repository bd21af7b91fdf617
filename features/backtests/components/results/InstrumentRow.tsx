import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, getSignTone } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import type { DateRange, InstrumentResult } from '@candlewright/core/backtests';
import { formatCount, formatPercent } from '@candlewright/core/format';

import { formatDateRange, formatReturn } from '../../services/result-format';
import { formatResultName, hasShortHistory } from '../../services/result-notes';
import type { ResultSort } from '../../services/sort-results';

export const WIDTH_CLASS_BY_COLUMN: Record<ResultSort['column'], string> = {
  name: 'w-[36%]',
  trades: 'w-[17%]',
  winRate: 'w-[18%]',
  pnl: 'w-[29%]',
};

const ROW_CLASS = 'min-h-12 justify-center border-t border-divider py-2';

interface InstrumentRowProps {
  result: InstrumentResult;
  requestedRange: DateRange;
  onPress: () => void;
}

export function InstrumentRow({ result, requestedRange, onPress }: InstrumentRowProps): ReactNode {
  const { t } = useTranslation('backtests');
  const { metrics, coverage, noDataReason } = result;
  const name = formatResultName(result);
  if (!coverage) {
    return (
      <View accessible className={ROW_CLASS}>
        <AppText variant="label" className="font-semibold">
          {name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {noDataReason}
        </AppText>
      </View>
    );
  }

  const total = formatCount(metrics.trades);
  const winRate = formatPercent(metrics.winRate, { decimals: 0 });
  const pnl = formatReturn(metrics.trades > 0 ? metrics.totalPnlPct : null);
  const cells = [
    { column: 'trades', text: total, tone: 'muted' },
    { column: 'winRate', text: winRate, tone: 'muted' },
    { column: 'pnl', text: pnl, tone: getSignTone(metrics.totalPnlPct) },
  ] as const;
  return (
    <Pressable
      role="button"
      aria-label={t('instruments.row', {
        name,
        winRate,
        pnl,
        trades: t('tradeCount', { count: metrics.trades, total }),
      })}
      onPress={onPress}
      className={mergeClasses(ROW_CLASS, 'active:opacity-60')}
    >
      <View className="flex-row items-center">
        <AppText
          variant="label"
          className={mergeClasses('font-semibold', WIDTH_CLASS_BY_COLUMN.name)}
        >
          {name}
        </AppText>
        {cells.map(({ column, text, tone }) => (
          <AppText
            key={column}
            variant="label"
            tone={tone}
            isNumeric
            numberOfLines={1}
            adjustsFontSizeToFit
            className={mergeClasses('text-right', WIDTH_CLASS_BY_COLUMN[column])}
          >
            {text}
          </AppText>
        ))}
      </View>
      {hasShortHistory(result, requestedRange) && (
        <AppText variant="caption" tone="muted">
          {t('notes.coverage', { dates: formatDateRange(coverage) })}
        </AppText>
      )}
    </Pressable>
  );
}
