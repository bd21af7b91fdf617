import { useInstrument } from '@/features/instruments';
import type { InstrumentId } from '@candlewright/core/market';

const PAISA = 0.01;

/** Returns the tick to format prices with; one paisa for an instrument that is not listed. */
export function useTickSize(instrumentId: InstrumentId | null): number {
  return useInstrument(instrumentId ?? undefined).data?.tickSize ?? PAISA;
}
