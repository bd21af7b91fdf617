import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  BottomSheet,
  ErrorNotice,
  FormTextField,
  showToast,
} from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { applyReferralCodeCall } from '@candlewright/core/accounts';

export function ReferralCodeSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('account');
  const applyCode = useCall(applyReferralCodeCall);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(applyReferralCodeCall.request),
    defaultValues: { code: '' },
  });

  function reportSuccess(): void {
    onClose();
    showToast(t('referral.applied'));
  }
  const submitForm = handleSubmit((request) =>
    applyCode.mutate(request, { onSuccess: reportSuccess }),
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('referral.enter')}
      footer={
        <ActionButton
          label={t('referral.apply')}
          requiresNetwork
          isBusy={applyCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="code"
        label={t('referral.field')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {applyCode.error && <ErrorNotice error={applyCode.error} />}
    </BottomSheet>
  );
}
