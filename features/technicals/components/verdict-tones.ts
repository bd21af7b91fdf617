import type { Tone } from '@/shared/components';
import type { Verdict } from '@candlewright/core/technicals';

/** Each `Vote` is also a `Verdict`. */
export const TONE_BY_VERDICT: Readonly<Record<Verdict, Tone>> = {
  strongSell: 'loss',
  sell: 'loss',
  neutral: 'muted',
  buy: 'gain',
  strongBuy: 'gain',
};
