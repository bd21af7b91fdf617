import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RulesSummary } from '@/features/conditions';
import {
  ActionButton,
  AppText,
  ChoiceBar,
  MessageView,
  Panel,
  RemoteView,
  ScreenFrame,
} from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import {
  type Deployment,
  hasEnded,
  type ListedOpenTrade,
  listOpenTrades,
  type Signal,
} from '@candlewright/core/deployments';
import { formatInstrumentId } from '@candlewright/core/format';

import { DeploymentActions } from '../components/DeploymentActions';
import { DeploymentSummary } from '../components/DeploymentSummary';
import { SignalRow } from '../components/SignalRow';
import { ClosedTradeRow, OpenTradeRow } from '../components/TradeRows';
import { useDeployment } from '../hooks/useDeployments';
import { usePagedSignals } from '../hooks/usePagedSignals';

const SECTIONS = ['open', 'signals', 'closed', 'rules'] as const;
type Section = (typeof SECTIONS)[number];
type Row = Signal | ListedOpenTrade;

function DeployedRules({ deployment: { rules } }: { deployment: Deployment }): ReactNode {
  const { t } = useTranslation('deployments');
  return (
    <Panel className="mt-2">
      <RulesSummary rules={rules} />
      <AppText>{rules.instruments.map(formatInstrumentId).join(', ')}</AppText>
      <AppText variant="caption" tone="muted">
        {t('detail.rulesNote')}
      </AppText>
    </Panel>
  );
}

function DeploymentSections({
  deployment,
  initialSection,
}: {
  deployment: Deployment;
  initialSection: Section;
}): ReactNode {
  const { t } = useTranslation('deployments');
  const now = useNow(30_000);
  const [section, setSection] = useState(initialSection);
  const signals = usePagedSignals(deployment.id);
  const exits = usePagedSignals(deployment.id, 'exit');
  const pagedSource = { open: null, signals, closed: exits, rules: null }[section];
  const rows: Row[] =
    section === 'open' ? listOpenTrades(deployment.simulation) : (pagedSource?.data ?? []);

  function renderRow(row: Row): ReactElement {
    if (!('kind' in row)) return <OpenTradeRow deployment={deployment} openTrade={row} />;
    return section === 'closed' && row.kind === 'exit' ? (
      <ClosedTradeRow signal={row} now={now} />
    ) : (
      <SignalRow signal={row} now={now} />
    );
  }

  function renderWithoutRows(): ReactElement {
    if (section === 'rules') return <DeployedRules deployment={deployment} />;
    const message = (
      <AppText tone="muted" className="py-8 text-center">
        {t(`detail.empty.${section}`)}
      </AppText>
    );
    return pagedSource ? <RemoteView source={pagedSource}>{() => message}</RemoteView> : message;
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => `${section}/${'kind' in row ? row.id : row.instrumentId}`}
      getItemType={() => section}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={pagedSource?.loadMore}
      ListEmptyComponent={renderWithoutRows()}
      ListHeaderComponent={
        <View className="gap-4 pb-2">
          <DeploymentSummary deployment={deployment} now={now} />
          <ChoiceBar
            label={t('detail.sectionsLabel')}
            choices={SECTIONS.map((value) => ({ value, label: t(`detail.sections.${value}`) }))}
            value={section}
            onChange={setSection}
          />
        </View>
      }
    />
  );
}

function DeploymentFooter({ deployment }: { deployment: Deployment }): ReactNode {
  const { t } = useTranslation('deployments');
  const router = useRouter();
  if (!hasEnded(deployment.state)) return <DeploymentActions deployment={deployment} />;
  return (
    <ActionButton
      label={t('actions.deployAgain')}
      requiresNetwork
      onPress={() => router.push(`/deploy/${deployment.strategyId}?mode=${deployment.mode}`)}
    />
  );
}

export function DeploymentScreen(): ReactNode {
  const { t } = useTranslation('deployments');
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  const source = useDeployment(id);
  const initialSection = SECTIONS.find((value) => value === section) ?? 'open';
  return (
    <ScreenFrame
      title={source.data?.strategyName ?? t('detail.title')}
      isScrollable={false}
      footer={source.data && <DeploymentFooter deployment={source.data} />}
    >
      <RemoteView source={source}>
        {(deployment) =>
          deployment ? (
            <DeploymentSections deployment={deployment} initialSection={initialSection} />
          ) : (
            <MessageView icon="help-circle-outline" title={t('detail.missing')} />
          )
        }
      </RemoteView>
    </ScreenFrame>
  );
}
