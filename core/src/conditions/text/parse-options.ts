import type { Instrument, OperandTimeframe } from '../../market';

export type NamedInstrument = Pick<Instrument, 'id' | 'symbol' | 'name'>;

export interface ParseOptions {
  /** The strategy's or scanner's. When given, an operand that it cannot read is an error. */
  timeframe?: OperandTimeframe;
  /** When given, an instrument must be in this list, and its symbol needs no quotes. */
  instruments?: readonly NamedInstrument[];
}
