import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppIcon, AppText, Panel } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import type { InstrumentId } from '@candlewright/core/market';

import { type ResultSort, sortResults, toggleSort } from '../../services/sort-results';

import { InstrumentRow, WIDTH_CLASS_BY_COLUMN } from './InstrumentRow';

const COLUMNS = ['name', 'trades', 'winRate', 'pnl'] as const;

interface ColumnHeaderProps {
  column: ResultSort['column'];
  /** Set only for the column that the table is sorted by. */
  direction?: ResultSort['direction'];
  onPress: () => void;
}

function ColumnHeader({ column, direction, onPress }: ColumnHeaderProps): ReactNode {
  const { t } = useTranslation('backtests');
  const label = t(`instruments.columns.${column}`);
  return (
    <Pressable
      role="button"
      aria-label={t(direction ? `instruments.sorted.${direction}` : 'instruments.sortBy', {
        column: label,
      })}
      onPress={onPress}
      className={mergeClasses(
        'min-h-11 items-center active:opacity-60',
        column === 'name' ? 'flex-row' : 'flex-row-reverse',
        WIDTH_CLASS_BY_COLUMN[column],
      )}
    >
      <AppText
        variant="label"
        tone={direction ? 'brand' : 'muted'}
        maxFontSizeMultiplier={1.2}
        className="text-[12px] leading-[16px]"
      >
        {label}
      </AppText>
      {direction && (
        <AppIcon name={direction === 'asc' ? 'arrow-up' : 'arrow-down'} tone="brand" size={13} />
      )}
    </Pressable>
  );
}

interface InstrumentTableProps {
  backtest: FinishedBacktest;
  onOpenInstrument: (instrumentId: InstrumentId) => void;
}

export function InstrumentTable({ backtest, onOpenInstrument }: InstrumentTableProps): ReactNode {
  const { t } = useTranslation('backtests');
  const [sort, setSort] = useState<ResultSort>({ column: 'pnl', direction: 'desc' });
  // The rows are below the fold, so they render after the headline has been painted.
  const results = useDeferredValue(backtest.results, []);
  return (
    <Panel title={t('instruments.title')} className="gap-0 pb-1">
      <AppText variant="caption" tone="muted">
        {t('instruments.subtitle')}
      </AppText>
      <View className="flex-row">
        {COLUMNS.map((column) => (
          <ColumnHeader
            key={column}
            column={column}
            direction={column === sort.column ? sort.direction : undefined}
            onPress={() => setSort(toggleSort(sort, column))}
          />
        ))}
      </View>
      {sortResults(results, sort).map((result) => (
        <InstrumentRow
          key={result.instrumentId}
          result={result}
          requestedRange={backtest}
          onPress={() => onOpenInstrument(result.instrumentId)}
        />
      ))}
    </Panel>
  );
}
