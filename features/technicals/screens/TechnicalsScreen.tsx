import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RelinkBanner } from '@/features/broker';
import { useInstrument, useQuotes } from '@/features/instruments';
import { IconAction, MessageView, RemoteView, ScreenFrame } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { getTradingRestriction } from '@candlewright/core/brokers';
import { formatInstrumentId } from '@candlewright/core/format';
import type { Instrument } from '@candlewright/core/market';

import { InstrumentHeader } from '../components/InstrumentHeader';
import { InstrumentSearchButton } from '../components/InstrumentSearchButton';
import { StarredInstruments } from '../components/StarredInstruments';
import { TimeframeSection } from '../components/TimeframeSection';
import { TradeButtons } from '../components/TradeButtons';
import { useSelectedInstrument } from '../hooks/useSelectedInstrument';
import { useWatchlist } from '../hooks/useWatchlist';

// A new quote would otherwise render the open search sheet while the user types.
const MemoizedInstrumentSearchButton = memo(InstrumentSearchButton);

function TechnicalsView({ headerKind }: { headerKind: 'tab' | 'stack' }): ReactNode {
  const { t } = useTranslation(['technicals', 'common']);
  const isOnline = useIsOnline();
  const { instrumentId, isHydrated, selectInstrument } = useSelectedInstrument();
  const { starredIds, toggleStar } = useWatchlist();
  const instrumentSource = useInstrument(instrumentId);
  const quoteBatch = useQuotes(isHydrated ? [instrumentId, ...starredIds] : []).data;
  if (!isHydrated) return null;

  const symbol = formatInstrumentId(instrumentId);
  const isStarred = starredIds.includes(instrumentId);
  const isTradable =
    instrumentSource.data && getTradingRestriction(null, instrumentSource.data) === null;

  function renderInstrument(instrument: Instrument | null): ReactNode {
    if (!instrument)
      return (
        <MessageView
          icon="magnify"
          title={t('unlisted.title', { symbol })}
          message={t('unlisted.message')}
        />
      );
    return (
      <>
        <InstrumentHeader instrument={instrument} quoteBatch={quoteBatch} />
        <TimeframeSection instrument={instrument} quoteBatch={quoteBatch} />
      </>
    );
  }

  return (
    <ScreenFrame
      title={t('common:tabs.technicals')}
      headerKind={headerKind}
      headerActions={
        <IconAction
          icon={isStarred ? 'star' : 'star-outline'}
          tone={isStarred ? 'brand' : 'content'}
          label={t(isStarred ? 'stars.remove' : 'stars.add', { symbol })}
          disabled={!isOnline}
          onPress={() => toggleStar(instrumentId)}
        />
      }
      footer={isTradable && <TradeButtons instrumentId={instrumentId} />}
    >
      <RelinkBanner />
      <MemoizedInstrumentSearchButton onSelect={selectInstrument} />
      <StarredInstruments
        starredIds={starredIds}
        selectedId={instrumentId}
        quotes={quoteBatch?.quotes}
        onSelect={selectInstrument}
      />
      <RemoteView source={instrumentSource}>{renderInstrument}</RemoteView>
    </ScreenFrame>
  );
}

export function TechnicalsScreen(): ReactNode {
  return <TechnicalsView headerKind="tab" />;
}

/** The same view with a Back button, for pushing over another screen. */
export function InstrumentScreen(): ReactNode {
  return <TechnicalsView headerKind="stack" />;
}
