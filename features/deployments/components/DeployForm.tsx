import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { NotificationPrompt } from '@/features/account';
import { useUser } from '@/features/auth';
import { RelinkBanner, useBrokerLink } from '@/features/broker';
import {
  ActionButton,
  AppText,
  ChoiceBar,
  ErrorNotice,
  FieldFrame,
  FormTextField,
  Notice,
  ScreenFrame,
} from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import { useNow } from '@/shared/hooks/useNow';
import {
  DEFAULT_VALIDITY_DAYS,
  deploymentCapitalSchema,
  type DeploymentMode,
  deploymentModeSchema,
  deployStrategyCall,
  validityDaysSchema,
} from '@candlewright/core/deployments';
import { formatCount, formatDate } from '@candlewright/core/format';
import { createNumberTextSchema } from '@candlewright/core/input';
import { DAY_MS, MINUTE_MS } from '@candlewright/core/market';
import { DEFAULT_CAPITAL } from '@candlewright/core/simulation';
import { holdsStockShortOvernight, type Strategy } from '@candlewright/core/strategies';

import { BrokerFunds } from './BrokerFunds';
import { DayCountBar } from './DayCountBar';

const MODES: readonly DeploymentMode[] = ['paper', 'live'];

const deployFormSchema = z.object({
  mode: deploymentModeSchema,
  capital: createNumberTextSchema('rupees').pipe(deploymentCapitalSchema),
  validityDays: validityDaysSchema,
});

/** Real money is never assumed. */
function getInitialCapital(mode: DeploymentMode): string {
  return mode === 'live' ? '' : formatCount(DEFAULT_CAPITAL);
}

export function DeployForm({
  strategy,
  initialMode,
}: {
  strategy: Strategy;
  initialMode: DeploymentMode;
}): ReactNode {
  const { t } = useTranslation(['deployments', 'common']);
  const router = useRouter();
  const link = useBrokerLink();
  const { accessEndsAt } = useUser();
  const now = useNow(MINUTE_MS);
  // One id for the life of the form, so that a retry after a timeout cannot deploy twice.
  const [deploymentId] = useState(() => randomUUID());
  const deploy = useCall(deployStrategyCall);
  const { control, handleSubmit, setValue, reset } = useForm({
    resolver: zodResolver(deployFormSchema),
    defaultValues: {
      mode: initialMode,
      capital: getInitialCapital(initialMode),
      validityDays: DEFAULT_VALIDITY_DAYS,
    },
  });
  const [mode, capitalText, validityDays] = useWatch({
    control,
    name: ['mode', 'capital', 'validityDays'],
  });

  const isLive = mode === 'live';
  const isPaperOnly = holdsStockShortOvernight(strategy);
  const validUntil = now + validityDays * DAY_MS;
  const submitForm = handleSubmit((values) =>
    deploy.mutate(
      { ...values, deploymentId, strategyId: strategy.id },
      { onSuccess: () => router.replace(`/deployments/${deploymentId}`) },
    ),
  );

  function changeMode(nextMode: DeploymentMode): void {
    if (nextMode !== mode)
      reset({ mode: nextMode, capital: getInitialCapital(nextMode), validityDays });
  }

  const footer = (
    <>
      {deploy.error && <ErrorNotice error={deploy.error} onRetry={submitForm} />}
      <ActionButton
        label={t(`deploy.submit.${mode}`)}
        requiresNetwork
        disabled={isLive && (isPaperOnly || link.state !== 'linked')}
        isBusy={deploy.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <ScreenFrame title={t('deploy.title')} subtitle={strategy.name} footer={footer}>
      <View className="gap-3 pb-2">
        <ChoiceBar
          label={t('deploy.mode')}
          choices={MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
          value={mode}
          onChange={changeMode}
        />
        <AppText tone="muted">{t(`deploy.explanations.${mode}`)}</AppText>
      </View>
      {isPaperOnly && (
        <Notice kind={isLive ? 'warning' : 'info'} message={t('deploy.overnightShort')} />
      )}
      {isLive && <RelinkBanner />}
      {isLive && link.state === 'none' && !link.isLoading && (
        <Notice
          kind="warning"
          message={t('deploy.needsLink')}
          action={{
            label: t('common:actions.linkBroker'),
            onPress: () => router.push('/link-broker'),
          }}
        />
      )}
      <View className="gap-3 pb-2">
        <FormTextField
          control={control}
          name="capital"
          unit="rupees"
          label={t('deploy.capital')}
          hint={t('deploy.capitalHint')}
        />
        {isLive && link.state === 'linked' && link.status && (
          <BrokerFunds
            brokerId={link.status.broker}
            instrumentIds={strategy.instruments}
            capital={deployFormSchema.shape.capital.safeParse(capitalText).data}
          />
        )}
      </View>
      <FieldFrame
        label={t('deploy.validity')}
        hint={
          accessEndsAt < validUntil
            ? t('deploy.planEndsFirst', { date: formatDate(accessEndsAt) })
            : t('deploy.validUntil', { date: formatDate(validUntil) })
        }
      >
        <DayCountBar
          label={t('deploy.validity')}
          value={validityDays}
          onChange={(dayCount) => setValue('validityDays', dayCount)}
        />
      </FieldFrame>
      <NotificationPrompt />
      <AppText variant="caption" tone="muted">
        {t('stopIsAlert')}
      </AppText>
    </ScreenFrame>
  );
}
