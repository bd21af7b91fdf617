import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useInstrument } from '@/features/instruments';
import { MessageView, RemoteView, ScreenFrame, Spinner } from '@/shared/components';

import { TicketForm } from '../components/TicketForm';
import { useDeviceTicketKey } from '../hooks/useDeviceTicketKey';
import { useIsLinkStateKnown } from '../hooks/useIsLinkStateKnown';
import { ticketParamsSchema } from '../services/ticket-route';

export function OrderTicketScreen(): ReactNode {
  const { t } = useTranslation('orders');
  const params = ticketParamsSchema.parse(useLocalSearchParams());
  const instrument = useInstrument(params.instrument);
  const isLinkStateKnown = useIsLinkStateKnown();
  const deviceKey = useDeviceTicketKey();

  if (instrument.data && deviceKey && isLinkStateKnown) {
    // A link to this route with other params must not inherit the form or its paper setting.
    const formKey = JSON.stringify(params);
    return (
      <TicketForm
        key={formKey}
        instrument={instrument.data}
        params={params}
        deviceKey={deviceKey}
      />
    );
  }
  return (
    <ScreenFrame title={t('ticket.title')}>
      <RemoteView source={instrument}>
        {(listedInstrument) =>
          listedInstrument ? (
            <Spinner />
          ) : (
            <MessageView
              icon="magnify-close"
              title={t('ticket.unknownTitle')}
              message={t('ticket.unknownMessage')}
            />
          )
        }
      </RemoteView>
    </ScreenFrame>
  );
}
