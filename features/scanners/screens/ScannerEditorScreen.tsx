import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RemoteView, ScreenFrame } from '@/shared/components';
import { MAX_SCANNER_NAME_LENGTH, type Scanner } from '@candlewright/core/scanners';

import { ScannerForm } from '../components/editor/ScannerForm';
import { MissingScannerView } from '../components/MissingScannerView';
import type { EditorTarget } from '../hooks/useScannerForm';
import { useScanner } from '../hooks/useScanners';
import { NEW_SCANNER_VALUES, toFormValues } from '../services/scanner-form';
import { useDraftsStore } from '../stores/drafts.store';

function createTarget(t: TFunction<'scanners'>, scanner: Scanner, isCopy: boolean): EditorTarget {
  if (!isCopy)
    return {
      draftKey: `edit:${scanner.id}`,
      initialValues: toFormValues(scanner),
      existingScannerId: scanner.id,
    };
  const copyName = t('editor.copyName', { name: scanner.name });
  const name = copyName.length <= MAX_SCANNER_NAME_LENGTH ? copyName : scanner.name;
  return { draftKey: `copy:${scanner.id}`, initialValues: toFormValues({ ...scanner, name }) };
}

export function ScannerEditorScreen(): ReactNode {
  const { t } = useTranslation('scanners');
  const { scannerId, copyOf } = useLocalSearchParams<{ scannerId?: string; copyOf?: string }>();
  const sourceId = copyOf ?? scannerId;
  const source = useScanner(sourceId);
  const isHydrated = useDraftsStore((state) => state.isHydrated);
  const title = t(scannerId ? 'editor.editTitle' : 'editor.newTitle');

  if (!isHydrated) return <ScreenFrame title={title} />;
  if (sourceId === undefined)
    return <ScannerForm target={{ draftKey: 'new', initialValues: NEW_SCANNER_VALUES }} />;
  if (!source.data) {
    return (
      <ScreenFrame title={title}>
        <RemoteView source={source}>{() => <MissingScannerView />}</RemoteView>
      </ScreenFrame>
    );
  }
  const target = createTarget(t, source.data, copyOf !== undefined || source.data.isCatalogue);
  return <ScannerForm key={target.draftKey} target={target} />;
}
