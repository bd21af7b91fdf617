import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/shared/components';

import { usePendingReferralStore } from '../stores/pending-referral.store';

function setPendingCode(code: string): void {
  usePendingReferralStore.setState({ code });
}

/** Outside the form, because it applies to Google sign-up too. An invitation link fills it in. */
export function ReferralCodeField(): ReactNode {
  const { t } = useTranslation('auth');
  const { code } = usePendingReferralStore();
  const { referral } = useLocalSearchParams();
  useEffect(() => {
    if (typeof referral === 'string') setPendingCode(referral);
  }, [referral]);
  return (
    <TextField
      label={t('register.referralCode')}
      value={code}
      onChangeText={setPendingCode}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}
