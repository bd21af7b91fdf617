import type { InstrumentReference } from '@candlewright/core/brokers';

import type { BrokerInstrument } from '../broker';

interface SymbolFields {
  exchange: string;
  tradingsymbol: string;
}

interface KiteInstrumentKey extends SymbolFields {
  /** Only history takes the token. Kite reuses it after an expiry, so rows are matched by symbol. */
  instrument_token: string;
}

export function buildBrokerKey(key: KiteInstrumentKey): string {
  return `${formatQualifiedSymbol(key)}:${key.instrument_token}`;
}

export function parseBrokerKey(brokerKey: string): KiteInstrumentKey {
  const [exchange, tradingsymbol, instrument_token] = brokerKey.split(':');
  return { exchange, tradingsymbol, instrument_token };
}

function formatQualifiedSymbol({ exchange, tradingsymbol }: SymbolFields): string {
  return `${exchange}:${tradingsymbol}`;
}

export function getQualifiedSymbol({ brokerKey }: BrokerInstrument): string {
  return formatQualifiedSymbol(parseBrokerKey(brokerKey));
}

export function createInstrumentResolver(
  master: readonly BrokerInstrument[],
): (row: SymbolFields) => InstrumentReference {
  const idsBySymbol = new Map(
    master.map((instrument) => [getQualifiedSymbol(instrument), instrument.id]),
  );
  return (row) => ({
    instrumentId: idsBySymbol.get(formatQualifiedSymbol(row)) ?? null,
    brokerSymbol: row.tradingsymbol,
    brokerExchange: row.exchange,
  });
}
