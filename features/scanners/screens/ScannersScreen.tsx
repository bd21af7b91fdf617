import { orderBy, sortBy } from 'es-toolkit';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  ChoiceBar,
  IconAction,
  MessageView,
  RemoteView,
  ScreenFrame,
} from '@/shared/components';

import { ScannerList } from '../components/list/ScannerList';
import { useCatalogueScanners, useOwnScanners } from '../hooks/useScanners';
import { SEGMENTS, selectSegment, useSegmentStore } from '../stores/segment.store';

export function ScannersScreen(): ReactNode {
  const { t } = useTranslation('scanners');
  const router = useRouter();
  const segment = useSegmentStore((state) => state.segment);
  const catalogueSource = useCatalogueScanners();
  const ownSource = useOwnScanners();
  const isMine = segment === 'mine';
  const createScanner = () => router.push('/scanners/editor');

  const emptyView = (
    <MessageView icon="radar" title={t(`empty.${segment}`)} message={t('empty.message')}>
      <ActionButton label={t('empty.create')} onPress={createScanner} />
      {isMine && (
        <ActionButton
          label={t('empty.browse')}
          variant="secondary"
          onPress={() => selectSegment('catalogue')}
        />
      )}
    </MessageView>
  );
  return (
    <ScreenFrame
      title={t('title')}
      headerKind="tab"
      headerActions={
        <IconAction icon="plus" tone="brand" label={t('editor.newTitle')} onPress={createScanner} />
      }
      isScrollable={false}
    >
      <ChoiceBar
        label={t('segments.label')}
        choices={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={selectSegment}
      />
      <RemoteView key={segment} source={isMine ? ownSource : catalogueSource}>
        {(scanners) => (
          <ScannerList
            scanners={
              isMine ? orderBy(scanners, ['updatedAt'], ['desc']) : sortBy(scanners, ['name'])
            }
            emptyView={emptyView}
          />
        )}
      </RemoteView>
    </ScreenFrame>
  );
}
