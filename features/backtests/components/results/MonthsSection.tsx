import { groupBy, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Expander, FILL_CLASS_BY_TONE, getSignTone, ValueRow } from '@/shared/components';
import { mergeClasses } from '@/shared/utils/merge-classes';
import { formatExchangeTime } from '@candlewright/core/format';
import { parseExchangeDate } from '@candlewright/core/market';
import type { MonthlyReturn } from '@candlewright/core/metrics';

import { createReturnFigure } from '../../services/result-figures';
import { formatReturn } from '../../services/result-format';

function MonthTile({ month, returnPct }: MonthlyReturn): ReactNode {
  const tone = getSignTone(returnPct);
  return (
    <View className="w-1/4 p-0.5">
      <View
        accessible
        className={mergeClasses('items-center rounded-lg py-1.5', FILL_CLASS_BY_TONE[tone])}
      >
        <AppText variant="caption" tone="muted">
          {formatExchangeTime(parseExchangeDate(`${month}-01`), 'MMM')}
        </AppText>
        <AppText variant="label" tone={tone} isNumeric numberOfLines={1} adjustsFontSizeToFit>
          {formatReturn(returnPct)}
        </AppText>
      </View>
    </View>
  );
}

export function MonthsSection({ months }: { months: readonly MonthlyReturn[] }): ReactNode {
  const { t } = useTranslation('backtests');
  const monthsByYear = groupBy(months, ({ month }) => month.slice(0, 4));
  const gainCount = months.filter(({ pnl }) => pnl > 0).length;
  const lossCount = months.filter(({ pnl }) => pnl < 0).length;
  return (
    <Expander title={t('months.title')} subtitle={t('months.subtitle', { gainCount, lossCount })}>
      {Object.entries(monthsByYear).map(([year, yearMonths]) => (
        <View key={year} className="gap-1">
          <ValueRow
            {...createReturnFigure(
              year,
              sumBy(yearMonths, ({ returnPct }) => returnPct),
            )}
          />
          <View className="-mx-0.5 flex-row flex-wrap">
            {yearMonths.map((monthlyReturn) => (
              <MonthTile key={monthlyReturn.month} {...monthlyReturn} />
            ))}
          </View>
        </View>
      ))}
    </Expander>
  );
}
