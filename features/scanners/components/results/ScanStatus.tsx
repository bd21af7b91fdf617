import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JobStatusView } from '@/features/backtests';
import { MessageView } from '@/shared/components';
import type { Scan } from '@candlewright/core/scanners';
import { COLLECTIONS } from '@candlewright/core/storage';

import { ResultSummary } from './ResultSummary';

export function ScanStatus({ scan }: { scan: Scan | null }): ReactNode {
  const { t } = useTranslation('scanners');
  if (!scan)
    return (
      <MessageView
        icon="radar"
        title={t('result.notRunTitle')}
        message={t('result.notRunMessage')}
      />
    );
  if (scan.result) return <ResultSummary result={scan.result} timeframe={scan.rules.timeframe} />;
  return (
    <JobStatusView
      collection={COLLECTIONS.scans}
      job={scan}
      title={t('result.scanning')}
      progressLabel={t('result.progress', {
        completedCount: scan.progress.completedCount,
        stocks: t('stockCount', { count: scan.progress.totalCount }),
      })}
    />
  );
}
