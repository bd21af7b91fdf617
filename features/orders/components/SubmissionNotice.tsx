import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useBrokerLink } from '@/features/broker';
import { ErrorNotice, Notice } from '@/shared/components';

import type { SubmissionState } from '../hooks/useTicketSubmission';
import { explainOrder } from '../services/describe-order';

import { AuthorisationNotice } from './AuthorisationNotice';

/** Says why the last submission gave no order. */
export function SubmissionNotice({ state }: { state: SubmissionState }): ReactNode {
  const { t } = useTranslation('orders');
  const isLinked = useBrokerLink().state === 'linked';
  if (state.kind === 'failed') {
    return state.order.needsAuthorisation ? (
      <AuthorisationNotice order={state.order} />
    ) : (
      <Notice kind="error" title={t('state.notPlaced')} message={explainOrder(state.order) ?? ''} />
    );
  }
  if (state.kind !== 'editing' || !state.error) return null;
  if (state.error.code === 'linkBroker' && isLinked) return null;
  const isOutcomeUnknown = state.error.code === 'timeout' || state.error.code === 'internal';
  return isOutcomeUnknown ? (
    <Notice kind="warning" message={t('ticket.noAnswer')} />
  ) : (
    <ErrorNotice error={state.error} />
  );
}
