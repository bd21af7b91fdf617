import { memo, type ReactNode, type Ref, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import {
  BottomSheet,
  ChipScroller,
  RemoteView,
  SearchField,
  ToggleChip,
} from '@/shared/components';
import {
  type InstrumentIndex,
  isSelectable,
  searchInstruments,
} from '@candlewright/core/instrument-search';
import {
  type Instrument,
  type InstrumentType,
  instrumentTypeSchema,
} from '@candlewright/core/market';

import { useInstrumentIndex } from '../hooks/useInstruments';

import { InstrumentList } from './InstrumentList';

interface TypeChipsProps {
  selectedType: InstrumentType | null;
  onChange: (type: InstrumentType | null) => void;
}

function TypeChips({ selectedType, onChange }: TypeChipsProps): ReactNode {
  const { t } = useTranslation('instruments');
  return (
    <ChipScroller>
      {instrumentTypeSchema.options.map((type) => (
        <ToggleChip
          key={type}
          label={t(`types.${type}`)}
          isSelected={type === selectedType}
          onPress={() => onChange(type === selectedType ? null : type)}
        />
      ))}
    </ChipScroller>
  );
}

const MemoizedTypeChips = memo(TypeChips);

interface InstrumentSearchProps {
  /** Disables indices and contracts of unknown size. */
  isForTrading?: boolean;
  onSelect: (instrument: Instrument) => void;
}

function InstrumentSearch({
  index,
  inputRef,
  isForTrading = false,
  onSelect,
}: InstrumentSearchProps & { index: InstrumentIndex; inputRef: Ref<TextInput> }): ReactNode {
  const { t } = useTranslation('instruments');
  const [query, setQuery] = useState('');
  const [selectedType, setSelectedType] = useState<InstrumentType | null>(null);
  const matches = useMemo(
    () =>
      searchInstruments(index, query).filter(({ type }) => !selectedType || type === selectedType),
    [index, query, selectedType],
  );
  const isDisabled = (instrument: Instrument): boolean => isForTrading && !isSelectable(instrument);

  function selectBestMatch(): void {
    const bestMatch = matches.at(0);
    if (query.trim() && bestMatch && !isDisabled(bestMatch)) onSelect(bestMatch);
  }

  return (
    <>
      <SearchField
        ref={inputRef}
        label={t('search.label')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={selectBestMatch}
      />
      <MemoizedTypeChips selectedType={selectedType} onChange={setSelectedType} />
      <InstrumentList instruments={matches} isDisabled={isDisabled} onPress={onSelect} />
    </>
  );
}

interface InstrumentSearchSheetProps extends InstrumentSearchProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Finds one instrument, and closes when it is chosen. */
export function InstrumentSearchSheet({
  isOpen,
  isForTrading,
  onSelect,
  onClose,
}: InstrumentSearchSheetProps): ReactNode {
  const { t } = useTranslation('instruments');
  const indexSource = useInstrumentIndex();
  const inputRef = useRef<TextInput>(null);

  function selectInstrument(instrument: Instrument): void {
    onSelect(instrument);
    onClose();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('search.title')}
      isScrollable={false}
      onOpened={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      <RemoteView source={indexSource}>
        {(index) => (
          <InstrumentSearch
            index={index}
            inputRef={inputRef}
            isForTrading={isForTrading}
            onSelect={selectInstrument}
          />
        )}
      </RemoteView>
    </BottomSheet>
  );
}
