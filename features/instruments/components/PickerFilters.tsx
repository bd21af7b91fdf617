import { memo, type ReactNode } from 'react';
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

interface FilterControls {
  activeFilter: PickerFilter | null;
  onChange: (filter: PickerFilter | null) => void;
}

function FilterChip({
  label,
  filter,
  activeFilter,
  onChange,
}: FilterControls & { label: string; filter: PickerFilter }): ReactNode {
  const isActive = filter.key === activeFilter?.key;
  return (
    <ToggleChip
      label={label}
      isSelected={isActive}
      onPress={() => onChange(isActive ? null : filter)}
    />
  );
}

interface BasketChipsProps extends FilterControls {
  baskets: readonly Basket[] | undefined;
}

function BasketChips({ baskets = [], ...controls }: BasketChipsProps): ReactNode {
  return [...baskets]
    .sort(compareBaskets)
    .map((basket) => (
      <FilterChip
        key={basket.id}
        label={basket.name}
        filter={createBasketFilter(basket)}
        {...controls}
      />
    ));
}

const MemoizedBasketChips = memo(BasketChips);

interface PickerFiltersProps extends BasketChipsProps {
  selectedIds: readonly InstrumentId[];
  isStocksOnly: boolean | undefined;
  /** The hidden row stays mounted, so that clearing the query does not mount every chip again. */
  showsBasketRow: boolean;
}

export function PickerFilters({
  baskets,
  selectedIds,
  isStocksOnly,
  showsBasketRow,
  ...controls
}: PickerFiltersProps): ReactNode {
  const { t } = useTranslation('instruments');
  const selectionChip = (
    <FilterChip
      label={t('picker.selectedFilter', { count: selectedIds.length })}
      filter={createSelectionFilter(selectedIds)}
      {...controls}
    />
  );
  const basketChips = <MemoizedBasketChips baskets={baskets} {...controls} />;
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
        {TRADABLE_TYPES.map((type) => (
          <FilterChip
            key={type}
            label={t(`types.${type}`)}
            filter={{ kind: 'type', key: type, matches: (instrument) => instrument.type === type }}
            {...controls}
          />
        ))}
      </ChipScroller>
      <View className={showsBasketRow ? 'flex' : 'hidden'}>
        <ChipScroller>{basketChips}</ChipScroller>
      </View>
    </View>
  );
}
