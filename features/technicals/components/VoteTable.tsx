import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Panel, StatusPill } from '@/shared/components';
import { formatNumber, getPriceDecimals } from '@candlewright/core/format';
import type { VoteGroup } from '@candlewright/core/technicals';

import { TONE_BY_VERDICT } from './verdict-tones';

interface VoteTableProps {
  title: string;
  group: VoteGroup;
  tickSize: number;
}

export function VoteTable({ title, group, tickSize }: VoteTableProps): ReactNode {
  const { t } = useTranslation('technicals');
  const { verdict, counts, votes, omittedLabels } = group;
  const decimals = getPriceDecimals(tickSize);
  return (
    <Panel>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" tone="muted" isNumeric>
            {t('table.counts', counts)}
          </AppText>
        </View>
        {verdict && <StatusPill label={t(`verdicts.${verdict}`)} tone={TONE_BY_VERDICT[verdict]} />}
      </View>
      <View role="list" aria-label={title}>
        {votes.map(({ label, value, vote }) => (
          <View
            key={label}
            accessible
            role="listitem"
            className="min-h-10 flex-row items-center gap-2 border-t border-field py-1.5"
          >
            <AppText variant="caption" className="flex-1">
              {label}
            </AppText>
            <AppText variant="label" isNumeric>
              {formatNumber(value, { decimals })}
            </AppText>
            <AppText variant="label" tone={TONE_BY_VERDICT[vote]} className="min-w-14 text-right">
              {t(`verdicts.${vote}`)}
            </AppText>
          </View>
        ))}
      </View>
      {omittedLabels.length > 0 && (
        <AppText variant="caption" tone="muted">
          {t('table.omitted', { labels: omittedLabels.join(', ') })}
        </AppText>
      )}
    </Panel>
  );
}
