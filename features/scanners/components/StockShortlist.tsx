import { partition, without } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InstrumentList } from '@/features/instruments';
import { ActionButton, AppText, Notice, SearchField } from '@/shared/components';
import { buildInstrumentIndex, searchInstruments } from '@candlewright/core/instrument-search';
import type { Instrument, InstrumentId } from '@candlewright/core/market';
import { MAX_STRATEGY_INSTRUMENTS } from '@candlewright/core/strategies';

interface StockShortlistProps {
  candidates: readonly Instrument[];
  matchedIds: InstrumentId[];
  onSubmit: (selectedIds: InstrumentId[]) => void;
}

/** Picks a strategy's instruments. Matches come first, and start selected if all of them fit. */
export function StockShortlist({
  candidates,
  matchedIds,
  onSubmit,
}: StockShortlistProps): ReactNode {
  const { t } = useTranslation('scanners');
  const maxCount = MAX_STRATEGY_INSTRUMENTS;
  // Fixed on mount, so that a live result cannot reorder the list during a selection.
  const [index] = useState(() => buildInstrumentIndex(candidates));
  const [matchedIdSet] = useState(() => new Set(matchedIds));
  const [selectedIds, setSelectedIds] = useState(matchedIds.length <= maxCount ? matchedIds : []);
  const [isLimitShown, setIsLimitShown] = useState(false);
  const [query, setQuery] = useState('');
  const instruments = useMemo(
    () => partition(searchInstruments(index, query), ({ id }) => matchedIdSet.has(id)).flat(),
    [index, matchedIdSet, query],
  );

  function toggleInstrument({ id }: Instrument): void {
    const nextIds = selectedIds.includes(id) ? without(selectedIds, id) : [...selectedIds, id];
    setIsLimitShown(nextIds.length > maxCount);
    if (nextIds.length <= maxCount) setSelectedIds(nextIds);
  }

  return (
    <>
      <AppText tone="muted">
        {t(matchedIdSet.size > 0 ? 'convert.messageWithMatches' : 'convert.message', {
          maxCount,
          stockCount: index.instruments.length,
        })}
      </AppText>
      <SearchField label={t('convert.search')} value={query} onChangeText={setQuery} />
      <View className="flex-1">
        <InstrumentList
          instruments={instruments}
          selectedIds={new Set(selectedIds)}
          isDisabled={() => false}
          onPress={toggleInstrument}
        />
      </View>
      {isLimitShown && <Notice kind="error" message={t('convert.limit', { maxCount })} />}
      <View className="flex-row items-center gap-3 pb-3">
        <AppText aria-live="polite" variant="strong" isNumeric className="flex-1">
          {t('selectedCount', { selectedCount: selectedIds.length, maxCount })}
        </AppText>
        <ActionButton
          className="min-w-32"
          label={t('convert.submit')}
          disabled={selectedIds.length === 0}
          onPress={() => onSubmit(selectedIds)}
        />
      </View>
    </>
  );
}
