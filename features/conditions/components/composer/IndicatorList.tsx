import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { AppText, ChipScroller, MessageView, SearchField, ToggleChip } from '@/shared/components';
import type { IndicatorListing } from '@candlewright/core/catalogue';
import { createIndicatorRef, type IndicatorRef } from '@candlewright/core/conditions';
import { getIndicator, INDICATOR_CATEGORY_NAMES } from '@candlewright/core/indicators';
import { isIntraday, type OperandTimeframe } from '@candlewright/core/market';

import type { IndicatorListings } from '../../hooks/useIndicatorListings';
import {
  INDICATOR_SECTIONS,
  type IndicatorSection,
  listSectionIndicators,
  searchIndicators,
} from '../../services/indicator-search';

type ListItem = IndicatorSection | IndicatorListing;

interface ListFilter {
  query: string;
  section?: IndicatorSection;
}

interface IndicatorListProps {
  timeframe: OperandTimeframe;
  listings: IndicatorListings;
  onSelect: (indicator: IndicatorRef) => void;
}

function listItems(listings: IndicatorListings, { query, section }: ListFilter): ListItem[] {
  if (query.trim() !== '') return searchIndicators(listings, query);
  if (section) return listSectionIndicators(listings, section);
  return INDICATOR_SECTIONS.flatMap((heading) => {
    const members = listSectionIndicators(listings, heading);
    return members.length > 0 ? [heading, ...members] : [];
  });
}

function IndicatorRow({
  listing,
  timeframe,
  onSelect,
}: Omit<IndicatorListProps, 'listings'> & { listing: IndicatorListing }): ReactNode {
  const { t } = useTranslation('conditions');
  const { shortName, isIntradayOnly } = getIndicator(listing.key);
  return (
    <Pressable
      role="button"
      aria-label={listing.name}
      accessibilityHint={listing.description}
      onPress={() => {
        Keyboard.dismiss();
        onSelect(createIndicatorRef(listing.key));
      }}
      className="min-h-14 py-2.5 active:opacity-60"
    >
      <View className="flex-row items-baseline justify-between gap-3">
        <AppText variant="strong" className="flex-1">
          {listing.name}
        </AppText>
        {shortName.toLowerCase() !== listing.name.toLowerCase().replaceAll(' ', '') && (
          <AppText variant="label" tone="muted">
            {shortName}
          </AppText>
        )}
      </View>
      <AppText variant="caption" tone="muted">
        {listing.description}
      </AppText>
      {isIntradayOnly && !isIntraday(timeframe) && (
        <AppText variant="caption" tone="note">
          {t('list.intradayOnly')}
        </AppText>
      )}
    </Pressable>
  );
}

export function IndicatorList({ listings, ...rowProps }: IndicatorListProps): ReactNode {
  const { t } = useTranslation('conditions');
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [filter, setFilter] = useState<ListFilter>({ query: '' });
  const getSectionName = (section: IndicatorSection): string =>
    section === 'popular' ? t('list.popular') : INDICATOR_CATEGORY_NAMES[section];

  function applyFilter(nextFilter: ListFilter): void {
    setFilter(nextFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View className="flex-1 gap-1 pt-1">
      <SearchField
        label={t('list.search')}
        value={filter.query}
        onChangeText={(query) => applyFilter({ query })}
      />
      {filter.query === '' && (
        <ChipScroller>
          {INDICATOR_SECTIONS.map((section) => (
            <ToggleChip
              key={section}
              label={getSectionName(section)}
              isSelected={section === filter.section}
              onPress={() =>
                applyFilter({
                  query: '',
                  section: section === filter.section ? undefined : section,
                })
              }
            />
          ))}
        </ChipScroller>
      )}
      <FlashList
        ref={listRef}
        data={listItems(listings, filter)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <AppText role="heading" variant="label" tone="brand" className="pt-3">
              {getSectionName(item)}
            </AppText>
          ) : (
            <IndicatorRow listing={item} {...rowProps} />
          )
        }
        ListEmptyComponent={
          <MessageView
            icon="magnify"
            title={t('list.noMatchTitle')}
            message={t('list.noMatchMessage')}
          />
        }
      />
    </View>
  );
}
