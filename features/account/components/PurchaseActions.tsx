import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, ErrorNotice, showToast, Spinner } from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import type { Billing } from '@/shared/services/app-services';
import { recordPurchaseCall } from '@candlewright/core/accounts';

export function PurchaseActions({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation('account');
  const offerings = useQuery({ queryKey: ['offerings'], queryFn: () => billing.offerings() });
  const record = useCall(recordPurchaseCall);
  const buy = useMutation({
    mutationFn: (offeringId: string) => billing.purchase(offeringId),
    onSuccess: (purchase) => purchase && record.mutate(purchase),
  });
  const restore = useMutation({
    mutationFn: () => billing.status(),
    onSuccess: (purchase) =>
      purchase ? record.mutate(purchase) : showToast(t('subscribe.nothingToRestore')),
  });
  const storeError = buy.error ?? restore.error;
  return (
    <>
      {offerings.isLoading && <Spinner />}
      {offerings.error && <ErrorNotice error={offerings.error} onRetry={offerings.refetch} />}
      {storeError && <ErrorNotice error={storeError} />}
      {/* The retry sends the same receipt, and never buys again. */}
      {record.isError && (
        <ErrorNotice error={record.error} onRetry={() => record.mutate(record.variables)} />
      )}
      {offerings.data?.map(({ id, priceLabel }) => (
        <ActionButton
          key={id}
          label={t('subscribe.buy', { price: priceLabel })}
          requiresNetwork
          isBusy={buy.isPending || record.isPending}
          onPress={() => buy.mutate(id)}
        />
      ))}
      <ActionButton
        variant="text"
        isCompact
        label={t('subscribe.restore')}
        requiresNetwork
        isBusy={restore.isPending}
        onPress={restore.mutate}
      />
    </>
  );
}
