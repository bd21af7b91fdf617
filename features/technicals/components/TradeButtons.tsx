import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/shared/components';
import type { InstrumentId } from '@candlewright/core/market';

/** Ordered as on the gauge. */
const SIDES = ['sell', 'buy'] as const;

export function TradeButtons({ instrumentId }: { instrumentId: InstrumentId }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <View className="flex-row gap-3">
      {SIDES.map((side) => (
        <ActionButton
          key={side}
          variant={side}
          isCompact
          requiresNetwork
          className="flex-1"
          label={t(`side.${side}`)}
          onPress={() =>
            router.push({ pathname: '/order-ticket', params: { instrument: instrumentId, side } })
          }
        />
      ))}
    </View>
  );
}
