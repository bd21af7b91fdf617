import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppIcon, AppText, Spinner } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import { BROKER_NAMES, type BrokerId } from '@candlewright/core/market';

import { useBrokerLink } from '../hooks/useBrokerLink';

interface BrokerButtonProps {
  broker: BrokerId;
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function BrokerButton({ broker, isBusy, disabled, onPress }: BrokerButtonProps): ReactNode {
  const { t } = useTranslation('broker');
  const { state, status } = useBrokerLink();
  const name = BROKER_NAMES[broker];

  function getHint(): string {
    if (isBusy) return t('link.waiting');
    if (!status) return t('link.hint');
    if (status.broker !== broker)
      return t('link.replaces', { broker: BROKER_NAMES[status.broker] });
    return `${status.brokerUserId} · ${t(`states.${state}`)}`;
  }

  return (
    <Pressable
      role="button"
      aria-label={t('link.action', { broker: name })}
      accessibilityHint={getHint()}
      disabled={disabled}
      onPress={onPress}
      className={mergeClasses(
        'flex-row items-center gap-3 rounded-card bg-card p-4 active:bg-field',
        disabled && !isBusy && 'opacity-50',
      )}
    >
      <View className="h-11 w-11 items-center justify-center rounded-control bg-brand-fill">
        <AppText variant="heading" maxFontSizeMultiplier={1.2} className="text-on-brand">
          {name[0]}
        </AppText>
      </View>
      <View className="flex-1">
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption" tone="muted">
          {getHint()}
        </AppText>
      </View>
      {isBusy ? <Spinner size="small" /> : <AppIcon name="arrow-top-right" />}
    </Pressable>
  );
}
