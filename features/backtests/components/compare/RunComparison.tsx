import { sortBy } from 'es-toolkit';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, getSignTone, Panel, type Tone } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import { formatDateTime } from '@candlewright/core/format';

import { listChanges } from '../../services/list-changes';
import {
  createReturnFigure,
  type Figure,
  listGrossFigures,
  listNetFigures,
} from '../../services/result-figures';
import { formatReturn } from '../../services/result-format';

import { ChangesPanel } from './ChangesPanel';
import { CurveComparisonPanel } from './CurveComparisonPanel';
import { FigureComparisonPanel } from './FigureComparisonPanel';

function RunCard({
  backtest,
  label,
  tone,
}: {
  backtest: FinishedBacktest;
  label: string;
  tone: Tone;
}): ReactNode {
  const { t } = useTranslation('backtests');
  const router = useRouter();
  const { net, isIncomplete } = backtest.summary;
  return (
    <Panel className="flex-1 gap-0.5 px-3" onPress={() => router.push(`/backtests/${backtest.id}`)}>
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      <AppText
        variant="title"
        isNumeric
        tone={getSignTone(net.returnPct)}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatReturn(net.returnPct)}
      </AppText>
      <AppText variant="caption" tone="muted">
        {formatDateTime(backtest.createdAt)}
      </AppText>
      {isIncomplete && <AppText variant="label">{t('incomplete.title')}</AppText>}
    </Panel>
  );
}

/** Shows two runs side by side, the earlier one on the left. */
export function RunComparison({ runs }: { runs: [FinishedBacktest, FinishedBacktest] }): ReactNode {
  const { t } = useTranslation('backtests');
  const [earlier, later] = sortBy(runs, ['createdAt']);

  function listFiguresAfterCosts({ summary: { net } }: FinishedBacktest): Figure[] {
    return [
      createReturnFigure(t('headline.netReturn'), net.returnPct),
      createReturnFigure(t('headline.nextOpen'), net.nextOpenReturnPct),
      createReturnFigure(t('headline.buyAndHold'), net.buyAndHoldReturnPct),
      ...listNetFigures(net, t),
    ];
  }

  return (
    <>
      <View className="flex-row gap-2">
        <RunCard backtest={earlier} label={t('compare.earlier')} tone="note" />
        <RunCard backtest={later} label={t('compare.later')} tone="brand" />
      </View>
      <ChangesPanel changes={listChanges(earlier, later, t)} />
      <CurveComparisonPanel earlier={earlier} later={later} />
      <FigureComparisonPanel
        title={t('gross.title')}
        earlierFigures={listGrossFigures(earlier.summary.metrics, t)}
        laterFigures={listGrossFigures(later.summary.metrics, t)}
      />
      <FigureComparisonPanel
        title={t('compare.netTitle')}
        earlierFigures={listFiguresAfterCosts(earlier)}
        laterFigures={listFiguresAfterCosts(later)}
      />
    </>
  );
}
