import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceBar } from '@/shared/components';
import { DEFAULT_VALIDITY_DAYS } from '@candlewright/core/deployments';

const DAY_COUNTS = [1, 7, DEFAULT_VALIDITY_DAYS, 90];

interface DayCountBarProps {
  label: string;
  value: number;
  onChange: (dayCount: number) => void;
}

export function DayCountBar(props: DayCountBarProps): ReactNode {
  const { t } = useTranslation('deployments');
  return (
    <ChoiceBar
      choices={DAY_COUNTS.map((count) => ({ value: count, label: t('days', { count }) }))}
      {...props}
    />
  );
}
