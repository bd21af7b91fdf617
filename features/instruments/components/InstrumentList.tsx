import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppIcon, AppText, MessageView } from '@/shared/components';
import { formatDate, formatInstrumentId } from '@candlewright/core/format';
import { type Instrument, type InstrumentId, parseExchangeDate } from '@candlewright/core/market';

/** One row beyond the screen, because a keystroke can change every mounted row. */
const UNSCROLLED_DRAW_DISTANCE = 30;
const SCROLLED_DRAW_DISTANCE = 250;

interface InstrumentRowProps {
  instrument: Instrument;
  /** Undefined makes the row a button instead of a checkbox. */
  isSelected: boolean | undefined;
  disabled: boolean;
  onPress: (instrument: Instrument) => void;
  t: TFunction<'instruments'>;
}

function InstrumentRow({
  instrument,
  isSelected,
  disabled,
  onPress,
  t,
}: InstrumentRowProps): ReactNode {
  const { id, name, type, exchange, expiry } = instrument;
  const title = formatInstrumentId(id);
  const description = expiry
    ? t('list.expires', { date: formatDate(parseExchangeDate(expiry)) })
    : name;
  const subtitle = disabled
    ? t(type === 'index' ? 'list.indexRestriction' : 'list.sizeRestriction')
    : description;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={`${title}, ${subtitle}`}
      disabled={disabled}
      onPress={() => onPress(instrument)}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <View className="flex-1">
        <AppText variant="strong" tone={disabled ? 'muted' : 'content'} numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      <AppText variant="caption" tone="muted">
        {type === 'index' ? t('list.index') : exchange}
      </AppText>
      {isSelected !== undefined && !disabled && (
        <AppIcon
          name={isSelected ? 'check-circle' : 'plus-circle-outline'}
          tone={isSelected ? 'brand' : 'muted'}
          size={24}
        />
      )}
    </Pressable>
  );
}

const MemoizedInstrumentRow = memo(InstrumentRow);

interface InstrumentListProps {
  instruments: readonly Instrument[];
  selectedIds?: ReadonlySet<InstrumentId>;
  isDisabled: (instrument: Instrument) => boolean;
  /** With a stable reference, rows that stay in the list do not render again. */
  onPress: (instrument: Instrument) => void;
}

/** Scrolls back to the top whenever `instruments` changes. */
export function InstrumentList({
  instruments,
  selectedIds,
  isDisabled,
  onPress,
}: InstrumentListProps): ReactNode {
  const { t } = useTranslation('instruments');
  const listRef = useRef<FlashListRef<Instrument>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [instruments]);
  return (
    <FlashList
      ref={listRef}
      data={instruments}
      keyExtractor={({ id }) => id}
      drawDistance={isScrolled ? SCROLLED_DRAW_DISTANCE : UNSCROLLED_DRAW_DISTANCE}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <MessageView icon="magnify" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      }
      renderItem={({ item }) => (
        <MemoizedInstrumentRow
          instrument={item}
          isSelected={selectedIds?.has(item.id)}
          disabled={isDisabled(item)}
          onPress={onPress}
          t={t}
        />
      )}
    />
  );
}
