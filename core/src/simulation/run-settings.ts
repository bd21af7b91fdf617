import type { StrategyRules } from '../strategies';

export interface RunSettings {
  rules: StrategyRules;
  capital: number;
  /** Entries are taken on bars that close after this time. */
  startTime: number;
  /** Nothing that closes later is read. */
  endTime: number;
  /** True for a backtest, which closes its open trades at `endTime`. */
  isFinal: boolean;
  /** Fills the entry condition at the next bar's open instead of its own bar's close. */
  entersAtNextOpen: boolean;
  /** The same for the exit condition. */
  exitsAtNextOpen: boolean;
}
