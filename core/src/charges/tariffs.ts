import type { BrokerId, Exchange, Product } from '../market';

type Segment = 'equityDelivery' | 'equityIntraday' | 'currency' | 'commodity';

/** Percentages of traded value, the same at every broker. */
interface StatutoryRates {
  buyTaxPct: number;
  sellTaxPct: number;
  exchangeFeePct: number;
  /** Charged on the buy side only. */
  stampDutyPct: number;
}

export interface BrokerRates {
  /** Rupees per order. */
  maxBrokerage: number;
  /** Percentage of the order's value. Without one, every order costs `maxBrokerage`. */
  brokeragePct?: number;
  /** Rupees per stock per day sold, including GST. */
  depositoryFee?: number;
}

// Rates as of January 2027.
export const SEBI_FEE_PCT = 0.0001;
export const GST_PCT = 18;

export const STATUTORY_RATES: Readonly<Record<Segment, StatutoryRates>> = {
  equityDelivery: { buyTaxPct: 0.1, sellTaxPct: 0.1, exchangeFeePct: 0.00307, stampDutyPct: 0.015 },
  equityIntraday: { buyTaxPct: 0, sellTaxPct: 0.025, exchangeFeePct: 0.00307, stampDutyPct: 0.003 },
  currency: { buyTaxPct: 0, sellTaxPct: 0, exchangeFeePct: 0.00035, stampDutyPct: 0.0001 },
  commodity: { buyTaxPct: 0, sellTaxPct: 0.01, exchangeFeePct: 0.0021, stampDutyPct: 0.002 },
};

export const BROKER_RATES: Readonly<Record<BrokerId, Record<Segment, BrokerRates>>> = {
  kite: {
    equityDelivery: { maxBrokerage: 0, depositoryFee: 15.34 },
    equityIntraday: { maxBrokerage: 20, brokeragePct: 0.03 },
    currency: { maxBrokerage: 20, brokeragePct: 0.03 },
    commodity: { maxBrokerage: 20, brokeragePct: 0.03 },
  },
  upstox: {
    equityDelivery: { maxBrokerage: 20, depositoryFee: 23.6 },
    equityIntraday: { maxBrokerage: 20, brokeragePct: 0.1 },
    // Upstox quotes "up to ₹20" for futures, so the upper bound is used.
    currency: { maxBrokerage: 20 },
    commodity: { maxBrokerage: 20 },
  },
};

export function getSegment(exchange: Exchange, product: Product): Segment {
  if (exchange === 'CDS') return 'currency';
  if (exchange === 'MCX') return 'commodity';
  return product === 'intraday' ? 'equityIntraday' : 'equityDelivery';
}
