import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, RemoteView } from '@/shared/components';

import { useInstrumentIndex } from '../hooks/useInstruments';

import { InstrumentPicker, type InstrumentPickerProps } from './InstrumentPicker';

/** Picks up to `maxCount` instruments by search, by type, by basket or from a pasted list. */
export function InstrumentPickerSheet({
  isOpen,
  ...pickerProps
}: InstrumentPickerProps & { isOpen: boolean }): ReactNode {
  const { t } = useTranslation('instruments');
  const indexSource = useInstrumentIndex();
  const title = t(pickerProps.isStocksOnly ? 'picker.stocksTitle' : 'picker.title');
  return (
    <BottomSheet isOpen={isOpen} title={title} isScrollable={false} onClose={pickerProps.onClose}>
      <RemoteView source={indexSource}>
        {(index) => <InstrumentPicker index={index} {...pickerProps} />}
      </RemoteView>
    </BottomSheet>
  );
}
