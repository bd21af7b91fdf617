import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/shared/components';
import { type InstrumentId, sideSchema } from '@candlewright/core/market';

export function TradeButtons({ instrumentId }: { instrumentId: InstrumentId }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <View className="flex-row gap-3">
      {sideSchema.options.map((side) => (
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
