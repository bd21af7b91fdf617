import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConditionSummary } from '@/features/conditions';
import { useBaskets, useInstruments } from '@/features/instruments';
import { AppText, Expander, IconAction, RemoteView, ScreenFrame } from '@/shared/components';
import { isJobPending } from '@candlewright/core/jobs';
import type { Scanner } from '@candlewright/core/scanners';

import { useLatestScan } from '../hooks/useLatestScan';
import { useLiveScans } from '../hooks/useLiveScans';

import { ConvertAction } from './ConvertAction';
import { LiveStatus } from './live/LiveStatus';
import { MatchCard } from './results/MatchCard';
import { ScanStatus } from './results/ScanStatus';
import { ScannerFacts } from './ScannerFacts';
import { ScannerFooter } from './ScannerFooter';

interface ScannerDetailProps {
  scanner: Scanner;
  onDelete: () => void;
}

function HeaderActions({ scanner, onDelete }: ScannerDetailProps): ReactNode {
  const { t } = useTranslation('scanners');
  const router = useRouter();
  const openEditor = (params: Record<string, string>) =>
    router.push({ pathname: '/scanners/editor', params });
  return (
    <>
      <IconAction
        icon="content-copy"
        label={t('detail.copy')}
        onPress={() => openEditor({ copyOf: scanner.id })}
      />
      {!scanner.isCatalogue && (
        <>
          <IconAction
            icon="pencil-outline"
            label={t('detail.edit')}
            onPress={() => openEditor({ scannerId: scanner.id })}
          />
          <IconAction icon="trash-can-outline" label={t('detail.delete')} onPress={onDelete} />
        </>
      )}
    </>
  );
}

export function ScannerDetail({ scanner, onDelete }: ScannerDetailProps): ReactNode {
  const { t } = useTranslation('scanners');
  const { data: baskets } = useBaskets();
  const { byId: instrumentsById } = useInstruments();
  const liveScan = useLiveScans().get(scanner.id);
  const scanSource = useLatestScan(scanner);
  const scan = scanSource.data;
  const matches = sortBy(scan?.result?.matches ?? [], ['instrumentId']);
  const hasMatches = matches.length > 0;

  const listHeader = (
    <View className="gap-3 pb-3">
      <View className="gap-1">
        <AppText role="heading" variant="title">
          {scanner.name}
        </AppText>
        {scanner.description ? <AppText tone="muted">{scanner.description}</AppText> : null}
      </View>
      <ScannerFacts rules={scanner} baskets={baskets} liveScan={liveScan} />
      {liveScan && <LiveStatus liveScan={liveScan} />}
      <RemoteView source={scanSource}>
        {(loadedScan) => <ScanStatus scan={loadedScan} />}
      </RemoteView>
      {/* Each match shows the conditions with its own values. */}
      {!hasMatches && (
        <Expander title={t('conditions')} startsExpanded>
          <ConditionSummary group={scanner.conditions} />
        </Expander>
      )}
      <ConvertAction scanner={scanner} result={scan?.result} />
    </View>
  );
  return (
    <ScreenFrame
      title={t(scanner.isCatalogue ? 'detail.catalogueTitle' : 'detail.title')}
      headerActions={<HeaderActions scanner={scanner} onDelete={onDelete} />}
      footer={
        <ScannerFooter
          scanner={scanner}
          liveScan={liveScan}
          isScanning={scan ? isJobPending(scan) : false}
        />
      }
      isScrollable={false}
    >
      <FlashList
        data={matches}
        keyExtractor={({ instrumentId }) => instrumentId}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) => (
          <MatchCard
            match={item}
            companyName={instrumentsById.get(item.instrumentId)?.name}
            rules={scanner}
          />
        )}
        // The header holds a sheet with a search field.
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
      />
    </ScreenFrame>
  );
}
