import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconAction, Spinner } from '@/shared/components';
import type { Backtest } from '@candlewright/core/backtests';

import { useExportTrades } from '../hooks/useExportTrades';

/** A header action, shown only for a finished backtest that has trades. */
export function ExportAction({ backtest }: { backtest: Backtest | null | undefined }): ReactNode {
  const { t } = useTranslation('backtests');
  const { mutate, isPending } = useExportTrades();
  if (backtest?.status !== 'done' || backtest.summary.metrics.trades === 0) return null;
  return isPending ? (
    <View className="h-11 w-11 items-center justify-center">
      <Spinner size="small" />
    </View>
  ) : (
    <IconAction icon="export-variant" label={t('export.label')} onPress={() => mutate(backtest)} />
  );
}
