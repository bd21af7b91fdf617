import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ErrorNotice, MessageView, RemoteView } from '@/shared/components';

import type { PortfolioTab, PortfolioView } from '../services/portfolio-view';

import { PortfolioRowCard } from './PortfolioRowCard';
import { PortfolioTotal } from './PortfolioTotal';

export function PortfolioList({
  tab,
  view,
}: {
  tab: PortfolioTab;
  view: PortfolioView;
}): ReactNode {
  const { t } = useTranslation('portfolio');
  const { error, refetch } = view.rows;
  return (
    <RemoteView source={view.rows}>
      {(rows) => (
        <>
          {error && <ErrorNotice error={error} onRetry={() => refetch()} />}
          {rows.length > 0 ? (
            <FlashList
              data={rows}
              keyExtractor={(row) => row.key}
              ListHeaderComponent={<PortfolioTotal tab={tab} rows={rows} feed={view.feed} />}
              renderItem={({ item }) => <PortfolioRowCard row={item} view={view} />}
            />
          ) : (
            <ScrollView contentContainerClassName="grow">
              <MessageView
                icon="briefcase-outline"
                title={t(`empty.${tab}.title`)}
                message={t(`empty.${tab}.message`)}
              />
            </ScrollView>
          )}
        </>
      )}
    </RemoteView>
  );
}
