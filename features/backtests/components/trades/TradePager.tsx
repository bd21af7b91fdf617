import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/shared/components';

import type { TradeRange } from '../../services/trade-ranges';

interface TradePagerProps {
  tradeIndex: number;
  tradeRange: TradeRange;
  onChange: (tradeIndex: number) => void;
}

export function TradePager({ tradeIndex, tradeRange, onChange }: TradePagerProps): ReactNode {
  const { t } = useTranslation('backtests');
  return (
    <View className="flex-row gap-3">
      <ActionButton
        variant="secondary"
        className="flex-1"
        label={t('trade.previous')}
        disabled={tradeIndex === tradeRange.startIndex}
        onPress={() => onChange(tradeIndex - 1)}
      />
      <ActionButton
        variant="secondary"
        className="flex-1"
        label={t('trade.next')}
        disabled={tradeIndex === tradeRange.endIndex - 1}
        onPress={() => onChange(tradeIndex + 1)}
      />
    </View>
  );
}
