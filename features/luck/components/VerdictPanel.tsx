import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createReturnFigure, FigureGrid } from '@/features/backtests';
import {
  AppIcon,
  AppText,
  FILL_CLASS_BY_TONE,
  type IconName,
  Panel,
  type Tone,
} from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import { formatCount } from '@candlewright/core/format';
import {
  calculateBeatenPct,
  type LuckResult,
  type Verdict,
  VERDICT_THRESHOLDS,
} from '@candlewright/core/luck';

const APPEARANCE_BY_VERDICT: Record<Verdict['type'], { tone: Tone; icon: IconName }> = {
  tooFewTrades: { tone: 'note', icon: 'help-circle-outline' },
  noGain: { tone: 'loss', icon: 'trending-down' },
  couldBeLuck: { tone: 'brand', icon: 'dice-multiple-outline' },
  fragile: { tone: 'brand', icon: 'alert-outline' },
  passed: { tone: 'gain', icon: 'check-circle-outline' },
};

interface VerdictPanelProps {
  verdict: Verdict;
  result: LuckResult;
}

export function VerdictPanel({ verdict: { type }, result }: VerdictPanelProps): ReactNode {
  const { t } = useTranslation('luck');
  const { tone, icon } = APPEARANCE_BY_VERDICT[type];
  const unbeatenPct = 100 - calculateBeatenPct(result.chance);
  return (
    <Panel testID="luck-verdict">
      <View
        className={mergeClasses(
          'h-11 w-11 items-center justify-center rounded-full',
          FILL_CLASS_BY_TONE[tone],
        )}
      >
        <AppIcon name={icon} tone={tone} size={24} />
      </View>
      <View className="gap-1">
        <AppText role="heading" variant="title">
          {t(`verdict.${type}.title`)}
        </AppText>
        <AppText tone="muted">
          {t(`verdict.${type}.message`, { ...VERDICT_THRESHOLDS, unbeatenPct })}
        </AppText>
      </View>
      <FigureGrid
        isFilled
        figures={[
          createReturnFigure(t('verdict.netReturn'), result.returnPct),
          { label: t('verdict.trades'), value: formatCount(result.tradeCount) },
        ]}
      />
    </Panel>
  );
}
