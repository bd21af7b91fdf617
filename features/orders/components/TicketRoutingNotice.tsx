import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RelinkBanner } from '@/features/broker';
import { Notice } from '@/shared/components';
import { formatExchangeTime, formatTime } from '@candlewright/core/format';
import { BROKER_NAMES } from '@candlewright/core/market';

import type { TicketRouting } from '../hooks/useTicketRouting';

/** Shows the one most important fact about where and when the order would go, if there is one. */
export function TicketRoutingNotice({ routing }: { routing: TicketRouting }): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const router = useRouter();
  const { isPaper, linkState, brokerId, timing, restriction } = routing;

  if (restriction) return <Notice kind="warning" message={restriction} />;
  if (isPaper) {
    const message = t(timing.kind === 'regular' ? 'ticket.paperHint' : 'ticket.closedPaper');
    return <Notice title={t('ticket.paperOrder')} message={message} />;
  }
  if (brokerId === null) {
    const action = {
      label: t('common:actions.linkBroker'),
      onPress: () => router.push('/link-broker'),
    };
    return <Notice kind="warning" message={t('ticket.linkToTrade')} action={action} />;
  }
  if (linkState === 'expired') return <RelinkBanner />;
  if (timing.kind === 'regular') return null;

  const message =
    timing.kind === 'blackout'
      ? t('ticket.blackout', { broker: BROKER_NAMES[brokerId], time: formatTime(timing.endsAt) })
      : t('ticket.afterMarket', { time: formatExchangeTime(timing.opensAt, 'EEE d MMM, HH:mm') });
  return <Notice kind="warning" title={t('ticket.closedTitle')} message={message} />;
}
