import { omit } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Panel } from '@/shared/components';
import { describeStrategyRules } from '@candlewright/core/strategies';

import { useFormReading } from '../hooks/useFormReading';

export function RulesInWordsPanel(): ReactNode {
  const { t } = useTranslation('builder');
  const { strategy, errors } = useFormReading({ ignoredFields: ['name'] });
  const areRulesValid = Object.keys(omit(errors, ['name', 'instruments'])).length === 0;
  return (
    <Panel title={t('words.title')}>
      {areRulesValid ? (
        describeStrategyRules(strategy).map((sentence) => (
          <AppText key={sentence}>{sentence}</AppText>
        ))
      ) : (
        <AppText variant="caption" tone="muted">
          {t('words.incomplete')}
        </AppText>
      )}
    </Panel>
  );
}
