import { z } from 'zod';

export const TIMEFRAMES = ['1m', '5m', '15m', '30m', '1h', '1D'] as const;
/** An operand may also read weekly and monthly bars. Ordered from shortest to longest. */
export const OPERAND_TIMEFRAMES = [...TIMEFRAMES, '1W', '1M'] as const;

export const timeframeSchema = z.enum(TIMEFRAMES);
export const operandTimeframeSchema = z.enum(OPERAND_TIMEFRAMES);

export type Timeframe = z.infer<typeof timeframeSchema>;
export type OperandTimeframe = z.infer<typeof operandTimeframeSchema>;
export type IntradayTimeframe = Exclude<Timeframe, '1D'>;

export const MINUTES_PER_BAR: Readonly<Record<IntradayTimeframe, number>> = {
  '1m': 1,
  '5m': 5,
  '15m': 15,
  '30m': 30,
  '1h': 60,
};

export function isIntraday(timeframe: OperandTimeframe): timeframe is IntradayTimeframe {
  return timeframe in MINUTES_PER_BAR;
}

/** Negative when `left` is the shorter time frame, positive when it is the longer. */
export function compareTimeframes(left: OperandTimeframe, right: OperandTimeframe): number {
  return OPERAND_TIMEFRAMES.indexOf(left) - OPERAND_TIMEFRAMES.indexOf(right);
}
