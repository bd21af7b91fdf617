import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CallError } from '@candlewright/core/calls';

import type { LabelledAction } from './Notice';

interface ErrorRecovery {
  message: string;
  action?: LabelledAction;
}

/** Returns what to tell the user about `error`, and the next step to offer. */
export function useErrorRecovery(error: Error, onRetry?: () => unknown): ErrorRecovery {
  const { t } = useTranslation();
  const router = useRouter();
  const retryAction = onRetry && { label: t('actions.retry'), onPress: onRetry };
  if (!(error instanceof CallError))
    return { message: t('errors.unexpected'), action: retryAction };

  const { code, message } = error;
  switch (code) {
    case 'subscribe':
      return {
        message,
        action: { label: t('actions.subscribe'), onPress: () => router.push('/subscribe') },
      };
    case 'linkBroker':
      return {
        message,
        action: { label: t('actions.linkBroker'), onPress: () => router.push('/link-broker') },
      };
    case 'timeout':
    case 'unavailable':
    case 'rateLimited':
    case 'internal':
      return { message, action: retryAction };
    default:
      return { message };
  }
}
