import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipScroller, ToggleChip } from '@/shared/components';
import type { Instrument, InstrumentId } from '@candlewright/core/market';
import type { Basket } from '@candlewright/core/market-data';

const TRADABLE_TYPES = ['equity', 'commodityFuture', 'currencyFuture'] as const;
const NUMERIC_COLLATOR = new Intl.Collator('en', { numeric: true });

export interface PickerFilter {
  kind: 'selection' | 'type' | 'basket';
  key: string;
  matches: (instrument: Instrument) => boolean;
}

/** Holds a snapshot of `selectedIds`, so that a row removed by mistake stays in the list. */
export function createSelectionFilter(selectedIds: readonly InstrumentId[]): PickerFilter {
  const idSet = new Set(selectedIds);
  return { kind: 'selection', key: 'selection', matches: ({ id }) => idSet.has(id) };
}

function createBasketFilter(basket: Basket): PickerFilter {
  const idSet = new Set(basket.instruments);
  return { kind: 'basket', key: `basket:${basket.id}`, matches: ({ id }) => idSet.has(id) };
}

/** Indices come before sectors, and Nifty 50 before Nifty 100. */
function compareBaskets(left: Basket, right: Basket): number {
  return NUMERIC_COLLATOR.compare(`${left.kind} ${left.name}`, `${right.kind} ${right.name}`);
}

interface PickerFiltersProps {
  baskets: readonly Basket[] | undefined;
  selectedIds: readonly InstrumentId[];
  isStocksOnly: boolean | undefined;
  activeFilter: PickerFilter | null;
  onChange: (filter: PickerFilter | null) => void;
}

export function PickerFilters({
  baskets = [],
  selectedIds,
  isStocksOnly,
  activeFilter,
  onChange,
}: PickerFiltersProps): ReactNode {
  const { t } = useTranslation('instruments');

  function renderChip(label: string, filter: PickerFilter): ReactNode {
    const isActive = filter.key === activeFilter?.key;
    return (
      <ToggleChip
        key={filter.key}
        label={label}
        isSelected={isActive}
        onPress={() => onChange(isActive ? null : filter)}
      />
    );
  }

  const selectionChip = renderChip(
    t('picker.selectedFilter', { count: selectedIds.length }),
    createSelectionFilter(selectedIds),
  );
  const basketChips = [...baskets]
    .sort(compareBaskets)
    .map((basket) => renderChip(basket.name, createBasketFilter(basket)));
  if (isStocksOnly)
    return (
      <ChipScroller>
        {selectionChip}
        {basketChips}
      </ChipScroller>
    );
  return (
    <View>
      <ChipScroller>
        {selectionChip}
        {TRADABLE_TYPES.map((type) =>
          renderChip(t(`types.${type}`), {
            kind: 'type',
            key: type,
            matches: (instrument) => instrument.type === type,
          }),
        )}
      </ChipScroller>
      <ChipScroller>{basketChips}</ChipScroller>
    </View>
  );
}
