import type { RemoteData } from '@/shared/hooks/useSubscription';
import type { BrokerId } from '@candlewright/core/market';
import type { FeedSource } from '@candlewright/core/market-data';
import type { PortfolioRow } from '@candlewright/core/portfolio';

export const PORTFOLIO_TABS = ['positions', 'holdings', 'paper'] as const;
export type PortfolioTab = (typeof PORTFOLIO_TABS)[number];

/** What one tab of the portfolio shows. */
export interface PortfolioView {
  rows: RemoteData<PortfolioRow[]>;
  /** The source and age of the prices in `rows`. */
  feed: { source: FeedSource; asOf: number } | undefined;
  /** Undefined on the paper tab. */
  brokerId?: BrokerId;
  canExit: boolean;
  /** The row whose exit is being prepared. */
  exitingRowKey?: string;
  openExit: (row: PortfolioRow) => void;
}
