import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice } from '@/shared/components';
import { useServices } from '@/shared/hooks/useServices';
import { BROKER_NAMES, type InstrumentId } from '@candlewright/core/market';
import type { Order } from '@candlewright/core/orders';

import { openSaleAuthorisation } from '../services/authorisation.service';

/** Leads through the depository's authorisation for a sale that was rejected without it. */
export function AuthorisationNotice({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const { functions } = useServices().firebase;
  const authorisation = useMutation({
    mutationFn: (instrumentId: InstrumentId) => openSaleAuthorisation(functions, instrumentId),
  });
  const { instrumentId, account, reason } = order;
  if (!instrumentId || !account) return null;

  const title = t('authorisation.title');
  const startAuthorisation = (): void => authorisation.mutate(instrumentId);
  if (authorisation.error)
    return <ErrorNotice error={authorisation.error} onRetry={startAuthorisation} />;
  if (authorisation.isPending) return <Notice title={title} message={t('authorisation.opening')} />;
  if (authorisation.data === 'needsBrokerApp') {
    const broker = BROKER_NAMES[account.broker];
    return <Notice title={title} message={t('authorisation.useBrokerApp', { broker })} />;
  }
  const action = { label: t('authorisation.start'), onPress: startAuthorisation };
  return authorisation.data === 'opened' ? (
    <Notice title={title} message={t('authorisation.afterBrowser')} action={action} />
  ) : (
    <Notice kind="warning" title={title} message={reason ?? ''} action={action} />
  );
}
