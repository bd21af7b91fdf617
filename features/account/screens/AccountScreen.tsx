import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/features/auth';
import { BrokerLinkPanel } from '@/features/broker';
import { AppText, Expander, Panel, ScreenFrame } from '@/shared/components';

import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { PlanPanel } from '../components/PlanPanel';
import { ReferralPanel } from '../components/ReferralPanel';
import { SettingsPanel } from '../components/SettingsPanel';
import { SignOutRow } from '../components/SignOutRow';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { email } = useUser();
  return (
    <ScreenFrame title={t('title')} subtitle={email}>
      <PlanPanel />
      <BrokerLinkPanel />
      <SettingsPanel />
      <ReferralPanel />
      {(['risk', 'privacy'] as const).map((notice) => (
        <Expander key={notice} title={t(`${notice}.title`)}>
          <AppText tone="muted">{t(`${notice}.body`)}</AppText>
        </Expander>
      ))}
      <Panel className="gap-0 py-1">
        <SignOutRow />
        <DeleteAccountRow />
      </Panel>
    </ScreenFrame>
  );
}
