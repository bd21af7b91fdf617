import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/components';
import { useServices } from '@/shared/hooks/useServices';
import type { FinishedBacktest } from '@candlewright/core/backtests';

import { exportTrades } from '../services/export-trades.service';

export function useExportTrades(): UseMutationResult<void, Error, FinishedBacktest> {
  const { t } = useTranslation('backtests');
  const { db } = useServices().firebase;
  return useMutation({
    mutationFn: (backtest) => exportTrades(db, backtest),
    onError: () => showToast(t('export.failed')),
  });
}
