import { difference } from 'es-toolkit';
import { memo, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, AppText, IconAction, SearchField } from '@/shared/components';
import {
  addToSelection,
  type InstrumentIndex,
  isSelectable,
  parsePastedList,
  searchInstruments,
  type SelectionLimits,
} from '@candlewright/core/instrument-search';
import type { Instrument, InstrumentId } from '@candlewright/core/market';

import { useBaskets } from '../hooks/useBaskets';

import { InstrumentList } from './InstrumentList';
import { type Omissions, OmissionsNotice } from './OmissionsNotice';
import { PasteListForm } from './PasteListForm';
import { createSelectionFilter, type PickerFilter, PickerFilters } from './PickerFilters';
import { UnlistedNotice } from './UnlistedNotice';

// These do not depend on the query, so a keystroke need not render them.
const MemoizedPickerFilters = memo(PickerFilters);
const MemoizedIconAction = memo(IconAction);
const MemoizedActionButton = memo(ActionButton);

export interface InstrumentPickerProps extends SelectionLimits {
  selectedIds: readonly InstrumentId[];
  /** Called on every edit, so closing the sheet loses nothing. */
  onChange: (selectedIds: InstrumentId[]) => void;
  onClose: () => void;
}

export function InstrumentPicker({
  index,
  selectedIds,
  maxCount,
  isStocksOnly,
  onChange,
  onClose,
}: InstrumentPickerProps & { index: InstrumentIndex }): ReactNode {
  const { t } = useTranslation(['instruments', 'common']);
  const baskets = useBaskets();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<PickerFilter | null>(null);
  const [isPasting, setIsPasting] = useState(false);
  const [pastedText, setPastedText] = useState('');
  const [omissions, setOmissions] = useState<Omissions | null>(null);
  const selectedIdSet = new Set(selectedIds);
  const matches = useMemo(
    () =>
      searchInstruments(index, query)
        .filter(({ type }) => !isStocksOnly || type === 'equity')
        // What cannot be picked is listed only for someone who searches or filters for it.
        .filter((instrument) => query !== '' || filter !== null || isSelectable(instrument))
        .filter((instrument) => !filter || filter.matches(instrument)),
    [index, query, filter, isStocksOnly],
  );
  // With the keyboard open, a small screen needs that row for the matches.
  const showsBasketRow = query === '' || filter?.kind === 'basket';
  const areAllSelected = matches.every(({ id }) => selectedIdSet.has(id));

  const addInstruments = useCallback(
    (candidates: readonly Instrument[], unrecognizedEntries: string[] = []): InstrumentId[] => {
      const change = addToSelection(selectedIds, candidates, { maxCount, isStocksOnly });
      setOmissions({ ...change, unrecognizedEntries });
      onChange(change.selectedIds);
      return change.selectedIds;
    },
    [selectedIds, maxCount, isStocksOnly, onChange],
  );
  const removeIds = useCallback(
    (instrumentIds: readonly InstrumentId[]): void => {
      setOmissions(null);
      onChange(difference(selectedIds, instrumentIds));
    },
    [selectedIds, onChange],
  );
  const toggleInstrument = useCallback(
    (instrument: Instrument): void => {
      if (selectedIds.includes(instrument.id)) removeIds([instrument.id]);
      else addInstruments([instrument]);
    },
    [selectedIds, removeIds, addInstruments],
  );
  const openPasteForm = useCallback(() => setIsPasting(true), []);

  function addPastedList(): void {
    const { instruments, unrecognizedEntries } = parsePastedList(index, pastedText);
    const nextSelectedIds = addInstruments(instruments, unrecognizedEntries);
    setFilter(createSelectionFilter(nextSelectedIds));
    setQuery('');
    // What was not recognized stays in the form, to be corrected.
    setPastedText(unrecognizedEntries.join('\n'));
    setIsPasting(false);
  }

  if (isPasting) {
    return (
      <PasteListForm
        text={pastedText}
        onChangeText={setPastedText}
        onSubmit={addPastedList}
        onCancel={() => setIsPasting(false)}
      />
    );
  }
  return (
    <>
      <View className="-mr-2 flex-row items-center gap-1">
        <View className="flex-1">
          <SearchField label={t('search.label')} value={query} onChangeText={setQuery} />
        </View>
        <MemoizedIconAction
          icon="clipboard-list-outline"
          label={t('paste.open')}
          onPress={openPasteForm}
        />
      </View>
      <View className="-mt-1 flex-1">
        <MemoizedPickerFilters
          baskets={baskets.data}
          showsBasketRow={showsBasketRow}
          selectedIds={selectedIds}
          isStocksOnly={isStocksOnly}
          activeFilter={filter}
          onChange={setFilter}
        />
        {filter && filter.kind !== 'type' && matches.length > 0 && (
          <View className="-mr-3 flex-row items-center justify-between">
            <AppText variant="label" tone="muted">
              {t('picker.matchCount', { count: matches.length })}
            </AppText>
            <ActionButton
              variant="text"
              isCompact
              label={t(areAllSelected ? 'picker.removeAll' : 'picker.addAll')}
              onPress={() =>
                areAllSelected ? removeIds(matches.map(({ id }) => id)) : addInstruments(matches)
              }
            />
          </View>
        )}
        <InstrumentList
          instruments={matches}
          selectedIds={selectedIdSet}
          isDisabled={(instrument) =>
            !isSelectable(instrument) && !selectedIdSet.has(instrument.id)
          }
          onPress={toggleInstrument}
        />
      </View>
      <UnlistedNotice
        instrumentIds={selectedIds.filter((id) => !index.byId.has(id))}
        onRemove={removeIds}
      />
      {omissions && (
        <OmissionsNotice omissions={omissions} maxCount={maxCount} isStocksOnly={isStocksOnly} />
      )}
      <View className="flex-row items-center gap-3 pb-3">
        <AppText aria-live="polite" variant="strong" isNumeric className="flex-1">
          {t('picker.selectedCount', { count: selectedIds.length, maxCount })}
        </AppText>
        <MemoizedActionButton className="w-32" label={t('common:actions.done')} onPress={onClose} />
      </View>
    </>
  );
}
