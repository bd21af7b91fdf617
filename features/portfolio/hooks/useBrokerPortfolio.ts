import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBrokerLink } from '@/features/broker';
import { useQuotes } from '@/features/instruments';
import { buildTicketHref } from '@/features/orders';
import { showToast } from '@/shared/components';
import { useCallQuery } from '@/shared/hooks/useCallQuery';
import { MAX_QUOTES_PER_CALL } from '@candlewright/core/market-data';
import {
  buildHoldingRows,
  buildPositionRows,
  type ExitOrder,
  getPortfolioCall,
  type PortfolioRow,
} from '@candlewright/core/portfolio';

import type { PortfolioView } from '../services/portfolio-view';

import { useRefetchOnFill } from './useRefetchOnFill';

const POLL_INTERVAL_MS = 15_000;
const ROW_BUILDERS = { positions: buildPositionRows, holdings: buildHoldingRows };

export function useBrokerPortfolio(tab: keyof typeof ROW_BUILDERS): PortfolioView {
  const { t } = useTranslation('portfolio');
  const router = useRouter();
  const isLinked = useBrokerLink().state === 'linked';
  const { data, error, refetch } = useCallQuery(
    getPortfolioCall,
    {},
    { enabled: isLinked, staleTime: 0, pollIntervalMs: POLL_INTERVAL_MS },
  );
  useRefetchOnFill();

  // Quantities that cannot be refreshed are not repriced, so that their age stays visible.
  const repricedRows = data && isLinked && !error ? data[tab] : [];
  const instrumentIds = repricedRows.flatMap(
    (row) => (row.quantity !== 0 && row.instrumentId) || [],
  );
  const quoteBatch = useQuotes(instrumentIds.slice(0, MAX_QUOTES_PER_CALL)).data;
  const buildRows = ROW_BUILDERS[tab];

  async function readCurrentExit(row: PortfolioRow): Promise<ExitOrder | null> {
    const result = await refetch();
    if (!result.isSuccess) {
      showToast(t('exit.notRefreshed'));
      return row.exit;
    }
    return buildRows(result.data, new Map()).find(({ key }) => key === row.key)?.exit ?? null;
  }

  function openTicket(exit: ExitOrder | null): void {
    if (exit && exit.qty > 0) router.push(buildTicketHref({ ...exit, paper: false, isExit: true }));
    else showToast(t('exit.nothingLeft'));
  }

  const exitLookup = useMutation({ mutationFn: readCurrentExit });
  return {
    rows: {
      data: data && buildRows(data, quoteBatch?.quotes ?? new Map()),
      error: isLinked ? error : null,
      refetch,
    },
    feed:
      quoteBatch ?? (data && { source: { broker: data.broker, owner: 'user' }, asOf: data.asOf }),
    brokerId: data?.broker,
    canExit: isLinked && !exitLookup.isPending,
    exitingRowKey: exitLookup.isPending ? exitLookup.variables.key : undefined,
    openExit: (row) => exitLookup.mutate(row, { onSuccess: openTicket }),
  };
}
