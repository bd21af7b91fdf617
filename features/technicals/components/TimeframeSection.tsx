import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteBatch } from '@/features/instruments';
import { ChoiceBar } from '@/shared/components';
import { type Instrument, TIMEFRAMES } from '@candlewright/core/market';

import { useTimeframe } from '../hooks/useTimeframe';

import { TechnicalsReport } from './TechnicalsReport';

const TIMEFRAME_CHOICES = TIMEFRAMES.map((value) => ({ value, label: value }));

interface TimeframeSectionProps {
  instrument: Instrument;
  quoteBatch: QuoteBatch | undefined;
}

/** Owns the time frame, so that changing it renders nothing else on the screen. */
export function TimeframeSection({ instrument, quoteBatch }: TimeframeSectionProps): ReactNode {
  const { t } = useTranslation('technicals');
  const [timeframe, setTimeframe] = useTimeframe();
  return (
    <>
      <ChoiceBar
        label={t('timeframe')}
        choices={TIMEFRAME_CHOICES}
        value={timeframe}
        onChange={setTimeframe}
      />
      {/* Keyed, so that one instrument's verdict never shows under another's name. */}
      <TechnicalsReport
        key={instrument.id}
        instrument={instrument}
        timeframe={timeframe}
        quoteBatch={quoteBatch}
      />
    </>
  );
}
