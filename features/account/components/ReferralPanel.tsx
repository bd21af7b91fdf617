import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import { useUser } from '@/features/auth';
import { ActionButton, AppText, IconAction, Panel, showToast, ValueRow } from '@/shared/components';
import { REFERRAL_REWARD_DAYS } from '@candlewright/core/plans';

import { ReferralCodeSheet } from './ReferralCodeSheet';

export function ReferralPanel(): ReactNode {
  const { t } = useTranslation('account');
  const { referralCode, referredBy, rewardDays, subscriptionEndsAt } = useUser();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  async function copyCode(): Promise<void> {
    if (await setStringAsync(referralCode)) showToast(t('referral.copied'));
  }

  function shareInvitation(): Promise<unknown> {
    const url = createURL('register', {
      scheme: 'candlewright',
      queryParams: { referral: referralCode },
    });
    // Desktop browsers have no share sheet.
    return Share.share({ message: t('referral.invitation', { code: referralCode, url }) }).catch(
      copyCode,
    );
  }

  return (
    <Panel title={t('referral.title')}>
      <AppText tone="muted">{t('referral.intro', { days: REFERRAL_REWARD_DAYS })}</AppText>
      <View className="flex-row items-center rounded-control bg-field py-1 pl-4 pr-1">
        <AppText
          selectable
          variant="heading"
          accessibilityHint={t('referral.codeLabel')}
          className="flex-1 tracking-[2px]"
        >
          {referralCode}
        </AppText>
        <IconAction icon="content-copy" label={t('referral.copy')} onPress={copyCode} />
        <IconAction
          icon="share-variant-outline"
          tone="brand"
          label={t('referral.share')}
          onPress={shareInvitation}
        />
      </View>
      <ValueRow
        label={t('referral.rewards')}
        value={t('referral.rewardValue', {
          count: rewardDays / REFERRAL_REWARD_DAYS,
          days: rewardDays,
        })}
      />
      {referredBy === undefined && subscriptionEndsAt === undefined && (
        <ActionButton
          variant="secondary"
          isCompact
          label={t('referral.enter')}
          onPress={() => setIsEnteringCode(true)}
        />
      )}
      <ReferralCodeSheet isOpen={isEnteringCode} onClose={() => setIsEnteringCode(false)} />
    </Panel>
  );
}
