import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RelinkBanner } from '@/features/broker';
import { useInstrument, useQuotes } from '@/features/instruments';
import { ChoiceBar, IconAction, MessageView, RemoteView, ScreenFrame } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { getTradingRestriction } from '@candlewright/core/brokers';
import { formatInstrumentId } from '@candlewright/core/format';
import { type Instrument, TIMEFRAMES } from '@candlewright/core/market';

import { InstrumentHeader } from '../components/InstrumentHeader';
import { InstrumentSearchButton } from '../components/InstrumentSearchButton';
import { StarredInstruments } from '../components/StarredInstruments';
import { TechnicalsReport } from '../components/TechnicalsReport';
import { TradeButtons } from '../components/TradeButtons';
import { useSelection } from '../hooks/useSelection';
import { useWatchlist } from '../hooks/useWatchlist';

const TIMEFRAME_CHOICES = TIMEFRAMES.map((value) => ({ value, label: value }));

function TechnicalsView({ headerKind }: { headerKind: 'tab' | 'stack' }): ReactNode {
  const { t } = useTranslation(['technicals', 'common']);
  const isOnline = useIsOnline();
  const { instrumentId, timeframe, isHydrated, selectInstrument, selectTimeframe } = useSelection();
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
        <ChoiceBar
          label={t('timeframe')}
          choices={TIMEFRAME_CHOICES}
          value={timeframe}
          onChange={selectTimeframe}
        />
        {/* Keyed, so that one instrument's verdict never shows under another's name. */}
        <TechnicalsReport
          key={instrument.id}
          instrument={instrument}
          timeframe={timeframe}
          quoteBatch={quoteBatch}
        />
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
      <InstrumentSearchButton onSelect={selectInstrument} />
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
