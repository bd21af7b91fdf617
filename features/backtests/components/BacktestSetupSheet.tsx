import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, BottomSheet, ErrorNotice, FormTextField } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import type { DateRange } from '@candlewright/core/backtests';
import { MINUTE_MS, toExchangeDate } from '@candlewright/core/market';
import type { Strategy } from '@candlewright/core/strategies';

import { useStartBacktest } from '../hooks/useStartBacktest';
import { createSetupFormSchema, getDefaultFormValues } from '../services/setup-form';

import { DateRangeField } from './DateRangeField';

interface BacktestSetupSheetProps {
  strategy: Strategy;
  isOpen: boolean;
  onClose: () => void;
}

/** Asks for the range, capital and slippage, starts the backtest and opens its screen. */
export function BacktestSetupSheet({
  strategy,
  isOpen,
  onClose,
}: BacktestSetupSheetProps): ReactNode {
  const { t } = useTranslation('backtests');
  const router = useRouter();
  const today = toExchangeDate(useNow(MINUTE_MS));
  const { control, handleSubmit, setValue, trigger, formState } = useForm({
    resolver: zodResolver(createSetupFormSchema(strategy, today)),
    // The defaults follow the date and the strategy's time frame, until the user edits them.
    values: getDefaultFormValues(strategy.timeframe, today),
    resetOptions: { keepDirtyValues: true },
  });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const { startBacktest, isPending, error } = useStartBacktest(
    { strategyId: strategy.id, rules: strategy },
    (backtestId) => {
      onClose();
      router.push(`/backtests/${backtestId}`);
    },
  );
  const submitForm = handleSubmit(startBacktest);

  function setRange(range: DateRange): void {
    setValue('from', range.from, { shouldDirty: true });
    setValue('to', range.to, { shouldDirty: true });
    void trigger(['from', 'to']);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('setup.title')}
      footer={
        <>
          {error && <ErrorNotice error={error} onRetry={submitForm} />}
          <ActionButton
            label={t('setup.submit')}
            requiresNetwork
            isBusy={isPending}
            disabled={!isOpen}
            onPress={submitForm}
          />
        </>
      }
    >
      <DateRangeField
        timeframe={strategy.timeframe}
        today={today}
        value={{ from, to }}
        onChange={setRange}
        error={formState.errors.from?.message ?? formState.errors.to?.message}
      />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="capital"
          unit="rupees"
          className="flex-1"
          label={t('settings.capital')}
          hint={t('setup.capitalHint')}
        />
        <FormTextField
          control={control}
          name="slippagePct"
          unit="percent"
          className="flex-1"
          label={t('settings.slippage')}
          hint={t('setup.slippageHint')}
        />
      </View>
    </BottomSheet>
  );
}
