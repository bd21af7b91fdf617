import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, BottomSheet, ListRow, RemoteView } from '@/shared/components';
import type { RemoteData } from '@/shared/hooks/useSubscription';
import type { Basket } from '@candlewright/core/market-data';

interface BasketSheetProps {
  isOpen: boolean;
  kind: Basket['kind'];
  source: RemoteData<Basket[]>;
  onSelect: (basketId: string) => void;
  onClose: () => void;
}

export function BasketSheet({
  isOpen,
  kind,
  source,
  onSelect,
  onClose,
}: BasketSheetProps): ReactNode {
  const { t } = useTranslation('scanners');

  function renderBaskets(allBaskets: Basket[]): ReactNode {
    const baskets = allBaskets
      .filter((basket) => basket.kind === kind && basket.instruments.length > 0)
      .sort((left, right) => left.name.localeCompare(right.name, 'en', { numeric: true }));
    if (baskets.length === 0) return <AppText tone="muted">{t('editor.noBaskets')}</AppText>;
    return (
      <View>
        {baskets.map(({ id, name, instruments }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={t('stockCount', { count: instruments.length })}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    );
  }

  return (
    <BottomSheet isOpen={isOpen} title={t(`editor.choose.${kind}`)} onClose={onClose}>
      <RemoteView source={source}>{renderBaskets}</RemoteView>
    </BottomSheet>
  );
}
