import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, ConfirmSheet, ErrorNotice, Notice } from '@/shared/components';
import { useCall } from '@/shared/hooks/useCall';
import {
  type Deployment,
  listOpenTrades,
  pauseDeploymentCall,
  resumeDeploymentCall,
  stopDeploymentCall,
} from '@candlewright/core/deployments';

import { ExtendSheet } from './ExtendSheet';

interface DeploymentActionsProps {
  /** Must not have ended. */
  deployment: Deployment;
  isCompact?: boolean;
}

/** Pause or Resume, Extend and Stop, with their confirmations. */
export function DeploymentActions({ deployment, isCompact }: DeploymentActionsProps): ReactNode {
  const { t } = useTranslation('deployments');
  const [openSheet, setOpenSheet] = useState<'pause' | 'extend' | 'stop' | null>(null);
  const [extensionStart, setExtensionStart] = useState(deployment.validUntil);
  const pause = useCall(pauseDeploymentCall);
  const resume = useCall(resumeDeploymentCall);
  const stop = useCall(stopDeploymentCall);

  const request = { deploymentId: deployment.id };
  const closeSheet = (): void => setOpenSheet(null);
  const openTradeCount = listOpenTrades(deployment.simulation).length;
  const openTradeWarning = openTradeCount > 0 && (
    <Notice kind="warning" message={t('actions.unwatched', { count: openTradeCount })} />
  );
  const isPaused = deployment.state === 'paused';
  const inlineError = openSheet === null && (isPaused ? resume.error : pause.error);
  const buttonProps = { isCompact, requiresNetwork: true, className: 'grow' };

  function openExtendSheet(): void {
    setExtensionStart(deployment.validUntil);
    setOpenSheet('extend');
  }

  return (
    <View className="gap-2">
      {inlineError && <ErrorNotice error={inlineError} />}
      <View className="flex-row gap-2">
        {isPaused ? (
          <ActionButton
            {...buttonProps}
            label={t('actions.resume')}
            isBusy={resume.isPending}
            onPress={() => resume.mutate(request)}
          />
        ) : (
          <ActionButton
            {...buttonProps}
            variant="secondary"
            label={t('actions.pause')}
            isBusy={pause.isPending}
            onPress={() => (openTradeCount > 0 ? setOpenSheet('pause') : pause.mutate(request))}
          />
        )}
        <ActionButton
          {...buttonProps}
          variant="secondary"
          label={t('actions.extend')}
          onPress={openExtendSheet}
        />
        <ActionButton
          {...buttonProps}
          variant="secondary"
          label={t('actions.stop')}
          onPress={() => setOpenSheet('stop')}
        />
      </View>
      <ConfirmSheet
        isOpen={openSheet === 'pause'}
        title={t('actions.pauseTitle')}
        message={t('actions.pauseMessage')}
        confirmLabel={t('actions.pauseConfirm')}
        requiresNetwork
        isBusy={pause.isPending}
        error={pause.error}
        onConfirm={() => pause.mutate(request, { onSuccess: closeSheet })}
        onClose={closeSheet}
      >
        {openTradeWarning}
      </ConfirmSheet>
      <ConfirmSheet
        isOpen={openSheet === 'stop'}
        title={t('actions.stopTitle')}
        message={t('actions.stopMessage')}
        confirmLabel={t('actions.stopConfirm')}
        isDestructive
        requiresNetwork
        isBusy={stop.isPending}
        error={stop.error}
        onConfirm={() => stop.mutate(request, { onSuccess: closeSheet })}
        onClose={closeSheet}
      >
        {openTradeWarning}
      </ConfirmSheet>
      <ExtendSheet
        deploymentId={deployment.id}
        currentValidUntil={extensionStart}
        isOpen={openSheet === 'extend'}
        onClose={closeSheet}
      />
    </View>
  );
}
