import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RulesSummary } from '@/features/conditions';
import { Expander, ValueRow } from '@/shared/components';
import type { FinishedBacktest } from '@candlewright/core/backtests';
import { formatDateTime } from '@candlewright/core/format';

import { formatWholeRupees } from '../../services/result-format';

export function SettingsSection({ backtest }: { backtest: FinishedBacktest }): ReactNode {
  const { t } = useTranslation('backtests');
  return (
    <Expander
      title={t('settings.title')}
      subtitle={t('settings.subtitle', { time: formatDateTime(backtest.createdAt) })}
    >
      <RulesSummary rules={backtest.rules} />
      <View className="h-px bg-divider" />
      <ValueRow label={t('settings.capital')} value={formatWholeRupees(backtest.capital)} />
      <ValueRow label={t('settings.slippage')} value={`${backtest.slippagePct}%`} />
    </Expander>
  );
}
