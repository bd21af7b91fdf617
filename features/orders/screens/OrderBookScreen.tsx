import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RelinkBanner } from '@/features/broker';
import { FeedLabel } from '@/features/instruments';
import { ErrorNotice, MessageView, RemoteView, ScreenFrame } from '@/shared/components';

import { OrderList } from '../components/OrderList';
import { useOrderBook } from '../hooks/useOrderBook';

export function OrderBookScreen(): ReactNode {
  const { t } = useTranslation('orders');
  const { orders, lastSync, syncError, retrySync } = useOrderBook();
  return (
    <ScreenFrame title={t('book.title')} isScrollable={false}>
      <RelinkBanner />
      {syncError && <ErrorNotice error={syncError} onRetry={retrySync} />}
      <View className="min-h-4">{lastSync && <FeedLabel {...lastSync} />}</View>
      <RemoteView source={orders}>
        {(loadedOrders) =>
          loadedOrders.length > 0 ? (
            <OrderList orders={loadedOrders} />
          ) : (
            <ScrollView contentContainerClassName="grow">
              <MessageView
                icon="book-open-outline"
                title={t('book.emptyTitle')}
                message={t('book.emptyMessage')}
              />
            </ScrollView>
          )
        }
      </RemoteView>
    </ScreenFrame>
  );
}
