import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice } from '@/shared/components';
import { formatInstrumentId } from '@candlewright/core/format';
import type { Instrument } from '@candlewright/core/market';

import type { OrderReview } from '../hooks/useOrderReview';
import { describeTerms } from '../services/describe-order';

interface OrderWarningSheetProps {
  instrument: Instrument;
  review: OrderReview;
}

export function OrderWarningSheet({ instrument, review }: OrderWarningSheetProps): ReactNode {
  const { t } = useTranslation('orders');
  if (!review.pending) return null;
  const { terms, warnings } = review.pending;
  return (
    <ConfirmSheet
      isOpen
      requiresNetwork
      title={t('warning.title')}
      message={t('summary', {
        symbol: formatInstrumentId(instrument.id),
        terms: describeTerms({ ...terms, instrumentId: instrument.id }, instrument.tickSize),
      })}
      confirmLabel={t('warning.confirm')}
      cancelLabel={t('warning.back')}
      onConfirm={review.confirmTerms}
      onClose={review.dismissReview}
    >
      {warnings.map((warning) => (
        <Notice key={warning} kind="warning" message={warning} />
      ))}
    </ConfirmSheet>
  );
}
