import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel } from '@/shared/components';

import { BuilderTextField } from './FormControls';
import { WorkedExample } from './WorkedExample';

export function ExitLevelsPanel(): ReactNode {
  const { t } = useTranslation('builder');
  return (
    <Panel title={t('exitLevels.title')}>
      <View className="flex-row gap-3">
        <BuilderTextField
          name="stopLossPct"
          unit="percent"
          label={t('exitLevels.stopLoss')}
          className="flex-1"
        />
        <BuilderTextField
          name="targetPct"
          unit="percent"
          label={t('exitLevels.target')}
          className="flex-1"
        />
      </View>
      <BuilderTextField
        name="trailingSlPct"
        unit="percent"
        label={t('exitLevels.trailingStop')}
        placeholder={t('exitLevels.optional')}
      />
      <WorkedExample />
    </Panel>
  );
}
