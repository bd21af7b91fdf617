import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeedLabel, useInstruments, useQuotes } from '@/features/instruments';
import { AppText, Notice, ValueRow } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { formatInstrumentId, formatRupees } from '@candlewright/core/format';
import { type Instrument, parseInstrumentId } from '@candlewright/core/market';
import { calculateRequiredCapital, DEFAULT_CAPITAL } from '@candlewright/core/simulation';
import type { Sizing } from '@candlewright/core/strategies';

import { useFormReading } from '../hooks/useFormReading';

import { BuilderSwitch } from './FormControls';

function formatWholeRupees(rupees: number | null): string {
  return formatRupees(rupees, { decimals: 0 });
}

function LotCapitalList({ futures, sizing }: { futures: Instrument[]; sizing: Sizing }): ReactNode {
  const { t } = useTranslation('builder');
  const isOnline = useIsOnline();
  const { data, error } = useQuotes(futures.map(({ id }) => id));
  if (!data)
    return (
      <AppText variant="caption" tone="muted">
        {t(error || !isOnline ? 'futures.noPrices' : 'futures.loading')}
      </AppText>
    );

  const rows = futures.map(({ id, lotSize }) => {
    const price = data.quotes.get(id)?.lastPrice;
    const lotValue = price && lotSize ? price * lotSize : null;
    return { id, lotValue, capital: lotValue && calculateRequiredCapital(sizing, lotValue) };
  });
  return (
    <View className="gap-2 border-t border-divider pt-3">
      <AppText variant="label" tone="muted">
        {t('futures.capitalTitle')}
      </AppText>
      {rows.map(({ id, lotValue, capital }) => (
        <ValueRow
          key={id}
          label={formatInstrumentId(id)}
          value={formatWholeRupees(capital)}
          explanation={t('futures.lotValue', { amount: formatWholeRupees(lotValue) })}
        />
      ))}
      <FeedLabel source={data.source} asOf={data.asOf} />
      {rows.some(({ capital }) => capital !== null && capital > DEFAULT_CAPITAL) && (
        <Notice
          kind="warning"
          message={t('futures.aboveDefault', { amount: formatWholeRupees(DEFAULT_CAPITAL) })}
        />
      )}
    </View>
  );
}

/** The dynamic-contract switch, instruments that are no longer listed, and the capital that lots need. */
export function FuturesSettings(): ReactNode {
  const { t } = useTranslation('builder');
  const { data: listedInstruments, byId } = useInstruments();
  const {
    strategy: { mode, instruments, sizing, dynamicContracts },
    errors,
  } = useFormReading({ ignoredFields: ['name', 'entry', 'exit'] });
  const futures = compact(instruments.map((id) => byId.get(id))).filter(({ expiry }) => expiry);
  const unlistedIds = instruments.filter(
    (id) => !byId.has(id) && !(dynamicContracts && parseInstrumentId(id).expiry),
  );
  return (
    <>
      {listedInstruments && unlistedIds.length > 0 && (
        <Notice
          kind="warning"
          message={t('instruments.unlisted', {
            names: unlistedIds.map(formatInstrumentId).join(', '),
          })}
        />
      )}
      {mode === 'advanced' && (
        <BuilderSwitch
          name="dynamicContracts"
          label={t('futures.dynamic')}
          hint={t('futures.dynamicHint')}
        />
      )}
      {futures.length > 0 && !errors[sizing.type] && (
        <LotCapitalList futures={futures} sizing={sizing} />
      )}
    </>
  );
}
