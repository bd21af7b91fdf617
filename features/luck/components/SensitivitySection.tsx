import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createReturnFigure, formatDateRange } from '@/features/backtests';
import { AppText, ValueRow } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import { formatCount } from '@candlewright/core/format';
import {
  BASELINE_CELL,
  calculateGainingNeighboursPct,
  getCellIndex,
  getCellLevels,
  type GridCell,
  IN_SAMPLE_PCT,
  type PeriodOutcomes,
  type Sensitivity,
} from '@candlewright/core/luck';

import { formatLevel } from '../services/format-level';
import { createStrategyCopy } from '../services/strategy-copy';

import { HeatMap } from './charts/HeatMap';
import { LevelStepper } from './LevelStepper';
import { SaveCopyButton } from './SaveCopyButton';

interface OutcomeRowProps {
  label: string;
  period: PeriodOutcomes;
  cell: GridCell;
}

function OutcomeRow({ label, period, cell }: OutcomeRowProps): ReactNode {
  const { t } = useTranslation('luck');
  const outcome = period.outcomes[getCellIndex(cell)];
  const dates = formatDateRange(period);
  const explanation = outcome
    ? t('sensitivity.period', {
        dates,
        count: outcome.tradeCount,
        tradeCount: formatCount(outcome.tradeCount),
      })
    : t('sensitivity.tooManyTrades', { dates });
  return (
    <ValueRow
      {...createReturnFigure(label, outcome?.returnPct ?? null)}
      explanation={explanation}
    />
  );
}

interface SensitivitySectionProps {
  sensitivity: Sensitivity;
  backtest: FinishedBacktest;
}

export function SensitivitySection({
  sensitivity: { inSample, outOfSample },
  backtest,
}: SensitivitySectionProps): ReactNode {
  const { t } = useTranslation('luck');
  const [cell, setCell] = useState(BASELINE_CELL);
  const { stopLossPct, targetPct, trailingSlPct } = getCellLevels(backtest.rules, cell);
  return (
    <>
      <AppText>
        {t('sensitivity.finding', {
          gainingPct: calculateGainingNeighboursPct(inSample),
          inSamplePct: IN_SAMPLE_PCT,
        })}
      </AppText>
      <HeatMap
        outcomes={inSample.outcomes}
        baselineLevels={backtest.rules}
        selectedCell={cell}
        onSelect={setCell}
      />
      <View className="gap-3 rounded-control bg-field p-3 pt-1">
        <View>
          <LevelStepper
            label={t('sensitivity.stop')}
            detail={
              trailingSlPct === undefined
                ? undefined
                : t('sensitivity.trailing', { value: formatLevel(trailingSlPct) })
            }
            decreaseLabel={t('sensitivity.decreaseStop')}
            increaseLabel={t('sensitivity.increaseStop')}
            levelPct={stopLossPct}
            index={cell.stopIndex}
            onChange={(stopIndex) => setCell({ ...cell, stopIndex })}
          />
          <LevelStepper
            label={t('sensitivity.target')}
            decreaseLabel={t('sensitivity.decreaseTarget')}
            increaseLabel={t('sensitivity.increaseTarget')}
            levelPct={targetPct}
            index={cell.targetIndex}
            onChange={(targetIndex) => setCell({ ...cell, targetIndex })}
          />
        </View>
        <OutcomeRow
          label={t('sensitivity.inSample', { percent: IN_SAMPLE_PCT })}
          period={inSample}
          cell={cell}
        />
        <OutcomeRow
          label={t('sensitivity.outOfSample', { percent: 100 - IN_SAMPLE_PCT })}
          period={outOfSample}
          cell={cell}
        />
      </View>
      <SaveCopyButton key={getCellIndex(cell)} strategy={createStrategyCopy(backtest, cell)} />
    </>
  );
}
