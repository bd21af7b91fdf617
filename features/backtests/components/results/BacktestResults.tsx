import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, Expander, AppText, Notice, Panel, ValueRow } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import type { InstrumentId } from '@candlewright/core/market';

import { listGrossFigures, listNetFigures } from '../../services/result-figures';
import {
  describeNoTradeCause,
  formatResultNames,
  listBacktestNotes,
} from '../../services/result-notes';
import { EquityPanel } from '../EquityPanel';
import { FigureGrid } from '../FigureGrid';
import { NotesPanel } from '../NotesPanel';

import { CostsSection } from './CostsSection';
import { ExitsSection } from './ExitsSection';
import { HeadlinePanel } from './HeadlinePanel';
import { InstrumentTable } from './InstrumentTable';
import { MonthsSection } from './MonthsSection';
import { SettingsSection } from './SettingsSection';

export function BacktestResults({ backtest }: { backtest: FinishedBacktest }): ReactNode {
  const { t } = useTranslation('backtests');
  const router = useRouter();
  const { metrics, net, noTradeCause, isIncomplete, coverage } = backtest.summary;
  const hasTrades = metrics.trades > 0;
  const emptyResults = backtest.results.filter((result) => !result.coverage);
  const tradesPath = `/backtests/${backtest.id}/trades`;

  function openInstrument(instrument: InstrumentId): void {
    router.push({ pathname: tradesPath, params: { instrument } });
  }

  return (
    <>
      {noTradeCause ? (
        <Panel className="gap-1">
          <AppText role="heading" variant="display">
            {t('noTrades.title')}
          </AppText>
          <AppText tone="muted">{describeNoTradeCause(noTradeCause, backtest.rules, t)}</AppText>
        </Panel>
      ) : (
        <HeadlinePanel backtest={backtest} />
      )}
      {isIncomplete && coverage && (
        <Notice
          kind="warning"
          title={t('incomplete.title')}
          message={t('incomplete.message', { names: formatResultNames(emptyResults, t) })}
        />
      )}
      {hasTrades && (
        <>
          <EquityPanel backtest={backtest} />
          <Panel title={t('gross.title')} testID="metrics-panel">
            <FigureGrid figures={listGrossFigures(metrics, t)} />
            <ActionButton
              variant="secondary"
              isCompact
              label={t('trades.open')}
              onPress={() => router.push(tradesPath)}
            />
          </Panel>
        </>
      )}
      <NotesPanel notes={listBacktestNotes(backtest, t)} />
      <View className="gap-2">
        {hasTrades && (
          <>
            <Expander title={t('net.title')} subtitle={t('net.subtitle')}>
              {listNetFigures(net, t).map((figure) => (
                <ValueRow key={figure.label} {...figure} />
              ))}
            </Expander>
            <MonthsSection months={net.months} />
            <CostsSection backtest={backtest} />
            <ExitsSection exits={net.exits} />
          </>
        )}
        <SettingsSection backtest={backtest} />
      </View>
      <InstrumentTable backtest={backtest} onOpenInstrument={openInstrument} />
    </>
  );
}
