import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Expander, StatusPill } from '@/shared/components';
import { formatInstrumentId } from '@candlewright/core/format';
import { type InstrumentId, parseInstrumentId } from '@candlewright/core/market';
import type { StrategyRules } from '@candlewright/core/strategies';

const MAX_INITIALLY_SHOWN = 12;

export function StrategyInstruments({ rules }: { rules: StrategyRules }): ReactNode {
  const { t } = useTranslation('strategies');

  function formatLabel(instrumentId: InstrumentId): string {
    const { symbol, expiry } = parseInstrumentId(instrumentId);
    return expiry && rules.dynamicContracts
      ? t('detail.nearestContract', { symbol })
      : formatInstrumentId(instrumentId);
  }

  return (
    <Expander
      title={t('detail.instruments')}
      startsExpanded={rules.instruments.length <= MAX_INITIALLY_SHOWN}
    >
      <View className="flex-row flex-wrap gap-1.5">
        {rules.instruments.map((instrumentId) => (
          <StatusPill key={instrumentId} tone="content" label={formatLabel(instrumentId)} />
        ))}
      </View>
    </Expander>
  );
}
