import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/features/auth';
import { ChoiceBar, ErrorNotice, FieldFrame, Panel, SwitchRow } from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useServices } from '@/shared/hooks/useServices';
import { type ThemePreference, useAppearanceStore } from '@/shared/stores/appearance.store';
import { setPushEnabledCall } from '@candlewright/core/accounts';

import { NotificationPrompt } from './NotificationPrompt';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'dark', 'light'];

export function SettingsPanel(): ReactNode {
  const { t } = useTranslation('account');
  const { push } = useServices();
  const isOnline = useIsOnline();
  const user = useUser();
  const setPushEnabled = useCall(setPushEnabledCall);
  const { pushEnabled } = setPushEnabled.isPending ? setPushEnabled.variables : user;
  const { themePreference } = useAppearanceStore();
  return (
    <Panel title={t('settings.title')}>
      <SwitchRow
        label={t('settings.push')}
        hint={t(push ? 'settings.pushHint' : 'settings.noPush')}
        value={pushEnabled && push !== undefined}
        disabled={!push || !isOnline}
        onChange={(value) => setPushEnabled.mutate({ pushEnabled: value })}
      />
      {setPushEnabled.error && <ErrorNotice error={setPushEnabled.error} />}
      {pushEnabled && <NotificationPrompt />}
      <FieldFrame label={t('settings.theme')}>
        <ChoiceBar
          label={t('settings.theme')}
          choices={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={themePreference}
          onChange={(value) => useAppearanceStore.setState({ themePreference: value })}
        />
      </FieldFrame>
    </Panel>
  );
}
