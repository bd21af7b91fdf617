import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeedLabel } from '@/features/instruments';
import { AppText, FILL_CLASS_BY_TONE, MessageView, Panel } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import type { Technicals } from '@candlewright/core/technicals';

import { TONE_BY_VERDICT } from './verdict-tones';
import { VerdictGauge } from './VerdictGauge';

/** Ordered as on the gauge. */
const VOTES = ['sell', 'neutral', 'buy'] as const;

export function VerdictPanel({ technicals }: { technicals: Technicals }): ReactNode {
  const { t } = useTranslation('technicals');
  const { summary, formingBarCloseTime, source, asOf } = technicals;
  if (summary.verdict === null || summary.score === null) {
    return (
      <Panel>
        <MessageView
          icon="gauge-empty"
          title={t('noVerdict.title')}
          message={t('noVerdict.message')}
        />
      </Panel>
    );
  }
  return (
    <Panel className="gap-4">
      <VerdictGauge verdict={summary.verdict} score={summary.score} />
      <View className="flex-row gap-2">
        {VOTES.map((vote) => (
          <View
            key={vote}
            accessible
            testID={`${vote}-count`}
            className={mergeClasses(
              'flex-1 items-center rounded-control py-1.5',
              FILL_CLASS_BY_TONE[TONE_BY_VERDICT[vote]],
            )}
          >
            <AppText variant="heading" isNumeric>
              {summary.counts[vote]}
            </AppText>
            <AppText variant="label" tone={TONE_BY_VERDICT[vote]}>
              {t(`verdicts.${vote}`)}
            </AppText>
          </View>
        ))}
      </View>
      <View className="-mt-1 items-center gap-0.5">
        <AppText variant="caption" tone="muted" className="text-center text-[12px] leading-[16px]">
          {t(formingBarCloseTime === null ? 'closedBar' : 'formingBar')}
        </AppText>
        <FeedLabel source={source} asOf={asOf} />
      </View>
    </Panel>
  );
}
